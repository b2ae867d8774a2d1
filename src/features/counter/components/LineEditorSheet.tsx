import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { DiscardLineButton } from './DiscardLineButton';
import { LineFields } from './LineFields';
import type { CounterLine } from '../../../shared/api';
import { Button, Notice, Sheet } from '../../../shared/ui';
import { useLineEditor } from '../hooks/useLineEditor';

interface LineEditorSheetProps {
  claimId: string;
  /** Without it, the sheet adds a manual line. */
  line?: CounterLine;
  onClose(): void;
}

export function LineEditorSheet({ claimId, line, onClose }: LineEditorSheetProps) {
  const { t } = useTranslation(['counter', 'common']);
  const editor = useLineEditor(claimId, line, onClose);
  const footer = (
    <>
      {editor.errorMessage ? (
        <Notice tone="destructive" icon={CircleAlert} title={editor.errorMessage} />
      ) : null}
      <Button label={t('common:save')} isPending={editor.isSaving} onPress={editor.saveLine} />
    </>
  );
  return (
    <Sheet
      title={t(line ? 'editor.title' : 'addLine')}
      footer={footer}
      hasUnsavedInput={editor.hasUnsavedInput}
      onClose={onClose}
    >
      <LineFields editor={editor} />
      {line && (editor.isManual || line.is_edited) && (
        <DiscardLineButton claimId={claimId} line={line} onDiscarded={onClose} />
      )}
    </Sheet>
  );
}
