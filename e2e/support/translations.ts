/** The app's own text, so that a shared step works in the language of any test's device. */
import {i18next} from '../../src/i18n';

export const {t, changeLanguage} = i18next;
