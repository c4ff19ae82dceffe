import type {ImportPreview, ImportRow, RowStatus} from '@vanside/contract';
import {useMemo, useState} from 'react';
import {describeOptions, type OptionName} from './optionLabels';
import {buildPreviewItems} from './previewItems';
import {formatApplyLabel, hasValidRows} from './rowCounts';

type PreviewSheet =
  | {type: 'columns'}
  | {type: 'option'; name: OptionName}
  | {type: 'match'; matchKey: string; row: ImportRow};

export type PreviewStepState = ReturnType<typeof usePreviewStep>;

export function usePreviewStep(preview: ImportPreview, applyPreview: () => void) {
  const {kind, rows, counts} = preview;
  const [selectedStatus, setSelectedStatus] = useState<RowStatus>();
  const [sheet, setSheet] = useState<PreviewSheet>();

  // A revision can empty the selected status, which clears the filter.
  const statusFilter = selectedStatus && counts[selectedStatus] > 0 ? selectedStatus : undefined;
  const items = useMemo(() => buildPreviewItems(rows, statusFilter), [rows, statusFilter]);
  const options = describeOptions(preview.options);
  const missingOption = options.find(({valueLabel}) => valueLabel === null);

  const primaryAction = missingOption
    ? {
        label: missingOption.prompt,
        onPress: () => setSheet({type: 'option', name: missingOption.name}),
      }
    : {
        label: formatApplyLabel(kind, counts),
        disabled: !hasValidRows(counts),
        onPress: applyPreview,
      };

  return {
    // A missing option repeats as one problem on every row. Only dateOrder's quotes the row's cell.
    items: missingOption && missingOption.name !== 'dateOrder' ? [] : items,
    statusFilter,
    toggleStatusFilter: (status: RowStatus) =>
      setSelectedStatus(status === statusFilter ? undefined : status),
    options,
    missingOption,
    primaryAction,
    sheet,
    openSheet: (nextSheet: PreviewSheet) => setSheet(nextSheet),
    closeSheet: () => setSheet(undefined),
  };
}
