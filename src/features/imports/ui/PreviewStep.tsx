import type {ImportPreview} from '@vanside/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {DriverSheet} from '@/entities/person';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {formatScreenTitle} from '../model/kindLabels';
import type {PreviewItem} from '../model/previewItems';
import type {ImportFlow} from '../model/useImportFlow';
import {usePreviewStep} from '../model/usePreviewStep';
import {ColumnsSheet} from './ColumnsSheet';
import {OptionSheet} from './OptionSheet';
import {PreviewHeader} from './PreviewHeader';
import {PreviewRow} from './PreviewRow';

const getSection = ({section}: PreviewItem) => section;

export function PreviewStep({preview, flow}: {preview: ImportPreview; flow: ImportFlow}) {
  const {errorMessage, isPending, pickFile, revisePreview, applyPreview} = flow;
  const state = usePreviewStep(preview, applyPreview);
  const {items, missingOption, primaryAction, sheet, openSheet, closeSheet} = state;

  return (
    <Screen
      title={formatScreenTitle(preview.kind)}
      subtitle={preview.fileName}
      scroll={false}
      actions={
        <IconButton
          variant="header"
          icon={FileUp}
          label="Choose another file"
          disabled={isPending}
          onPress={pickFile}
        />
      }
      footer={
        <>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button {...primaryAction} busy={isPending} />
        </>
      }>
      <ItemList
        items={items}
        keyOf={item => item.key}
        sectionOf={getSection}
        header={<PreviewHeader preview={preview} state={state} onRevise={revisePreview} />}
        empty={
          missingOption && (
            <EmptyState
              icon={missingOption.icon}
              title="A question first"
              message={missingOption.explanation}
            />
          )
        }
        renderItem={row => (
          <PreviewRow row={row} onMatch={matchKey => openSheet({type: 'match', matchKey, row})} />
        )}
      />
      {sheet?.type === 'columns' && (
        <ColumnsSheet
          preview={preview}
          onChange={choice => revisePreview({columns: [choice]})}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'option' && (
        <OptionSheet
          name={sheet.name}
          options={preview.options}
          onChange={revisePreview}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'match' && (
        <DriverSheet
          open
          includeInactive
          title={`Who is ${sheet.row.title}?`}
          onClose={closeSheet}
          onPick={driver => revisePreview({matches: [{key: sheet.matchKey, driverId: driver.id}]})}
        />
      )}
    </Screen>
  );
}
