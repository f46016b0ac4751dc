import type {CompetitionTab} from 'scenes/routes';

export interface CompetitionDialogProps {
  onClose(): void;
  /** Closes the dialog and shows `tab`. */
  onOpenTab(tab: CompetitionTab): void;
}
