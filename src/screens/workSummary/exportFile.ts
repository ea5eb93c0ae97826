import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import type {SharedFile} from '../../services/Sharing';
import {getNumberFormat} from '../../utils/intl';
import {getYear} from '../../utils/spaTime';
import {getYearMonth, type Period} from './period';

const BYTE_ORDER_MARK = '\uFEFF';
const RESERVED_CHARACTERS = /[\s"%*/:<>?\\|]+/g;
// A file name has at most 255 bytes, and a character up to four.
const MAX_NAME_LENGTH = 60;

export const getDecimalSeparator = (locale: Locale): '.' | ',' =>
  getNumberFormat(locale.languageTag, {}).format(0.5).includes(',') ? ',' : '.';

const buildFileName = ({unit, from, to}: Period, spaName?: string): string => {
  const period = {
    week: `${from}_${to}`,
    month: getYearMonth(from),
    year: getYear(from),
  }[unit];
  const title = spaName
    ? i18next.t('export.spaFileName', {ns: 'workSummary', period, spaName})
    : i18next.t('export.fileName', {ns: 'workSummary', period});
  const characters = [...title.replace(RESERVED_CHARACTERS, '-')];
  return `${characters.slice(0, MAX_NAME_LENGTH).join('')}.csv`;
};

export const buildExportFile = (
  csv: string,
  period: Period,
  spaName?: string,
): SharedFile => ({
  name: buildFileName(period, spaName),
  mimeType: 'text/csv',
  // Excel needs the server's byte order mark, which XMLHttpRequest strips on some platforms.
  text: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
});
