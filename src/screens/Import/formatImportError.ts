import { i18n } from '../../libs/i18n/i18n';
import type { ImportError } from '../../storage/importFile';

export function formatImportError(error: ImportError): string {
  const t = i18n.getFixedT(null, 'transfer', 'importErrors');
  switch (error.code) {
    case 'invalidField':
      return t('invalidField', { field: error.field });
    case 'invalidRecord': {
      const { collection, position, field } = error;
      return t('invalidRecord', { record: t(`records.${collection}`), position, field });
    }
    case 'duplicateId': {
      const { collection, position } = error;
      return t('duplicateId', { record: t(`records.${collection}`), position });
    }
    default:
      return t(error.code);
  }
}
