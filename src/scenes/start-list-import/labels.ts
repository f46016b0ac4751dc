import type {ColumnField} from '@chalkmark/start-list';
import type {Translate} from 'i18n';

export function getFieldLabel(t: Translate, field: ColumnField): string {
  switch (field) {
    case 'startNo':
      return t('terms.columns.startNumber');
    case 'fullName':
    case 'lastNamePrefix':
    case 'secondLastName':
      return t(`startListImport.fields.${field}`);
    default:
      return t(`terms.columns.${field}`);
  }
}
