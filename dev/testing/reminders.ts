import {pressButton, pressControl} from './app';

export const openReminders = async () => {
  await pressControl('tab', 'Profile');
  await pressButton(/^Reminders/);
};

export const toggleReminders = () => pressControl('switch', /^Remind me/);
