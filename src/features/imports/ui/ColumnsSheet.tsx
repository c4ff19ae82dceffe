import type {ColumnChoice, ImportPreview} from '@vanside/contract';
import {useState} from 'react';
import {DividedRows} from '@/components/ui/card';
import {ListRow} from '@/components/ui/list-row';
import {Sheet} from '@/components/ui/sheet';
import {PickerSheet} from '@/shared/ui/PickerSheet';

const UNMAPPED_OPTION = {value: '', label: 'Not in this file'};

type Column = ImportPreview['columns'][number];

interface ColumnsSheetProps {
  preview: ImportPreview;
  onChange: (choice: ColumnChoice) => void;
  onClose: () => void;
}

export function ColumnsSheet({preview: {columns, headers}, onChange, onClose}: ColumnsSheetProps) {
  const [selectedColumn, setSelectedColumn] = useState<Column>();

  function mapColumn({field, header: currentHeader}: Column, header: string) {
    if (header !== UNMAPPED_OPTION.value) onChange({header, field});
    else if (currentHeader) onChange({header: currentHeader, field: null});
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="Columns"
      description="Where each thing is read from. What you change is remembered for the next file.">
      <DividedRows>
        {columns.map(column => (
          <ListRow
            key={column.field}
            chevron
            title={column.label}
            titleTone={column.header ? 'ink' : 'muted'}
            subtitle={column.header ? `From “${column.header}”` : UNMAPPED_OPTION.label}
            onPress={() => setSelectedColumn(column)}
          />
        ))}
      </DividedRows>
      {selectedColumn && (
        <PickerSheet
          open
          onClose={() => setSelectedColumn(undefined)}
          title={selectedColumn.label}
          searchPlaceholder="Column name"
          options={[
            UNMAPPED_OPTION,
            ...headers.map(({name, example}) => ({value: name, label: name, description: example})),
          ]}
          value={selectedColumn.header ?? UNMAPPED_OPTION.value}
          onPick={header => mapColumn(selectedColumn, header)}
        />
      )}
    </Sheet>
  );
}
