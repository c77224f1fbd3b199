// The app formats times in the device's locale, which Node fixes before Jest can set it.
const { toLocaleTimeString } = Date.prototype;
Object.assign(Date.prototype, {
  toLocaleTimeString(locale = 'en-GB', options) {
    return toLocaleTimeString.call(this, locale, options);
  },
});
