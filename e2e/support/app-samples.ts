export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

/** A title of 60 code points and a name of 40. */
export const LONG_NAMES = {
  title: 'Thirty small reasons to come home, ありがとう, مع كل حبي, love 🎁!',
  recipientName: 'Grandmother Wilhelmina Featherstonehaugh',
};
