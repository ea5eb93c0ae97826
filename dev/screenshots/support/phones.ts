export interface Phone {
  width: number;
  height: number;
  insets: {top: number; bottom: number};
}

export const LARGE_PHONE: Phone = {
  width: 390,
  height: 844,
  insets: {top: 47, bottom: 34},
};

export const SMALL_PHONE: Phone = {
  width: 320,
  height: 568,
  insets: {top: 20, bottom: 0},
};

/** Tall enough to show what the small phone reaches by scrolling. */
export const UNSCROLLED_PHONE: Phone = {...SMALL_PHONE, height: 1200};
