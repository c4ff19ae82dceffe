import FileUp from 'lucide-react-native/icons/file-up';
import History from 'lucide-react-native/icons/history';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {Text} from '@/components/ui/text';
import {useNavigate, type ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {KIND_LABELS, formatScreenTitle} from '../model/kindLabels';
import {useImportFlow} from '../model/useImportFlow';
import {ImportResult} from './ImportResult';
import {PreviewStep} from './PreviewStep';

export function ImportScreen({kind}: ScreenParams['Import']) {
  const {open, back} = useNavigate();
  const flow = useImportFlow(kind);
  const {preview, record, errorMessage, isPending, pickFile} = flow;
  if (preview) return <PreviewStep key={preview.id} preview={preview} flow={flow} />;

  const {icon, filePrompt, fileHint} = KIND_LABELS[kind];
  return (
    <Screen
      title={formatScreenTitle(kind)}
      subtitle={record?.fileName ?? undefined}
      actions={
        <IconButton
          variant="header"
          icon={History}
          label="Import history"
          onPress={() => open('ImportHistory', {kind})}
        />
      }
      footer={
        <>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            variant={record ? 'outline' : 'primary'}
            icon={FileUp}
            label={record ? 'Import another file' : 'Choose a file'}
            busy={isPending}
            onPress={pickFile}
          />
          {record && <Button label="Done" onPress={back} />}
        </>
      }>
      {record ? (
        <ImportResult record={record} />
      ) : (
        <>
          <EmptyState icon={icon} title={filePrompt} message={fileHint} />
          <Text variant="small" className="text-center">
            CSV or Excel (.xlsx). You check every row before anything is saved.
          </Text>
        </>
      )}
    </Screen>
  );
}
