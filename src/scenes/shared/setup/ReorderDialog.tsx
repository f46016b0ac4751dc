import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  useProgramMutation,
  type ProgramRequest,
} from 'scenes/shared/program/useProgramMutation';
import {ReorderList, type OrderedItem} from './ReorderList';
import {SetupDialog} from './SetupDialog';

interface ReorderDialogProps {
  title: string;
  subtitle?: string;
  initialItems: readonly OrderedItem[];
  createRequest: (ids: string[]) => ProgramRequest;
  onClose: () => void;
}

export function ReorderDialog({
  initialItems,
  createRequest,
  ...dialogProps
}: ReorderDialogProps): ReactElement {
  const mutation = useProgramMutation();
  const [items, setItems] = useState(initialItems);
  return (
    <SetupDialog
      {...dialogProps}
      mutation={mutation}
      isDirty={!isEqual(items, initialItems)}
      onSubmit={() =>
        mutation.submit(
          createRequest(items.map(item => item.id)),
          dialogProps.onClose,
        )
      }>
      <ReorderList items={items} onChange={setItems} />
    </SetupDialog>
  );
}
