export { commonText, statusText, useCommonText, useStatusText } from './common';
export { defineText, type Translate } from './define-text';
export { defineErrorText, errorText, useErrorText } from './errors';
export { formatFor, useFormat, type Format } from './format';
export { applyLanguage, currentLanguage, useLanguage } from './language';
export { useDeviceLocale } from './platform';
