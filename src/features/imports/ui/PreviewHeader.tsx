import type {ImportPreview, ImportRevision} from '@vanside/contract';
import Columns3 from 'lucide-react-native/icons/columns-3';
import {Banner} from '@/components/ui/banner';
import {Card} from '@/components/ui/card';
import {Chip, ChipRow} from '@/components/ui/chip';
import {SwitchRow} from '@/components/ui/switch';
import {hasValidRows} from '../model/rowCounts';
import type {PreviewStepState} from '../model/usePreviewStep';
import {RowCountStats} from './RowCountStats';

interface PreviewHeaderProps {
  preview: ImportPreview;
  state: PreviewStepState;
  onRevise: (revision: ImportRevision) => void;
}

export function PreviewHeader({preview, state, onRevise}: PreviewHeaderProps) {
  const {statusFilter, toggleStatusFilter, options, missingOption, openSheet} = state;
  const {noEvents} = preview.options;
  const openColumns = () => openSheet({type: 'columns'});

  return (
    <>
      {!missingOption && (
        <RowCountStats
          counts={preview.counts}
          problemLabel="Need you"
          selectedStatus={statusFilter}
          onSelect={toggleStatusFilter}
        />
      )}
      <ChipRow wrap>
        {options.map(
          ({name, icon, valueLabel}) =>
            valueLabel !== null && (
              <Chip
                outlined
                key={name}
                icon={icon}
                label={valueLabel}
                onPress={() => openSheet({type: 'option', name})}
              />
            ),
        )}
        <Chip outlined icon={Columns3} label="Columns" onPress={openColumns} />
      </ChipRow>
      {missingOption && state.items.length > 0 && (
        <Banner tone="caution" icon={missingOption.icon} message={missingOption.explanation} />
      )}
      {!missingOption && !hasValidRows(preview.counts) && (
        <Banner
          tone="caution"
          message="No row can be used yet. If this is the right file, its columns may go by other names."
          action={{label: 'Check the columns', onPress: openColumns}}
        />
      )}
      {preview.notes.length > 0 && <Banner message={preview.notes.join(' ')} />}
      {noEvents !== undefined && (
        <Card divided>
          <SwitchRow
            label="There were no safety events"
            hint="None are on file for the week, so its scores wait until some arrive or you confirm this."
            value={noEvents}
            onChange={value => onRevise({noEvents: value})}
          />
        </Card>
      )}
    </>
  );
}
