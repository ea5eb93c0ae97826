import {App} from '../../App';
import {createBrowserServices} from './createBrowserServices';
import {mountApp} from './mountApp';
import {createSmsDisplayingAdapter} from './sms';

// Vite forwards this path to the server.
const API_URL = `${window.location.origin}/api`;

const services = createBrowserServices(
  API_URL,
  createSmsDisplayingAdapter(API_URL),
);

mountApp(<App services={services} />);
