import {extractDigits} from './digits';

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '１２３４５６', '123 456', 'Code: 123-456'])(
  '"%s" is read as 123456',
  text => {
    expect(extractDigits(text)).toBe('123456');
  },
);
