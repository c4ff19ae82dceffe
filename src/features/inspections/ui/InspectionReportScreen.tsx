import {ITEM_LABELS, isStaff, type Inspection, type InspectionItem} from '@vanside/contract';
import {useState, type ReactNode} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {useMe} from '@/shared/auth';
import {useFleetClock, useToday} from '@/shared/lib';
import {useNavigate, type ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useInspection} from '../model/useInspection';
import type {ReportedDefect} from '../model/useResolveDefect';
import {vanInWords} from '../model/words';
import {DefectOutcome} from './report/DefectOutcome';
import {ReportBody} from './report/ReportBody';
import {ReportDetails} from './report/ReportDetails';
import {ResolveSheet} from './review/ResolveSheet';

function FiledReport({inspection}: {inspection: Inspection}) {
  const forStaff = isStaff(useMe().role);
  const isToday = inspection.date === useToday();
  const [selectedDefect, setSelectedDefect] = useState<ReportedDefect>();
  const {open} = useNavigate();
  const openDispatchThread = () =>
    open('Thread', {driverId: inspection.driverId, kind: 'Dispatch'});

  function renderOutcome(item: InspectionItem) {
    const defect = inspection.defects.find(candidate => candidate.item === item);
    if (!defect) return null;
    if (defect.resolution || !forStaff) return <DefectOutcome defect={defect} />;
    return (
      <Button
        size="medium"
        label="Resolve"
        aria-label={`Resolve ${ITEM_LABELS[item].toLowerCase()}`}
        onPress={() => setSelectedDefect(defect)}
      />
    );
  }

  return (
    <>
      {isToday && !forStaff && (
        <Banner
          tone="good"
          title="Done for today"
          message="This report can't be changed. Found something new?"
          action={{label: 'Message dispatch', onPress: openDispatchThread}}
        />
      )}
      <ReportBody
        odometer={inspection.odometer}
        entries={inspection.items.map(entry => ({...entry, photos: entry.photoKeys}))}
        renderOutcome={renderOutcome}>
        <ReportDetails inspection={inspection} forStaff={forStaff} />
      </ReportBody>
      {selectedDefect && (
        <ResolveSheet
          inspection={inspection}
          defect={selectedDefect}
          onClose={() => setSelectedDefect(undefined)}
        />
      )}
    </>
  );
}

export function InspectionReportScreen({
  id,
  actions,
}: ScreenParams['InspectionReport'] & {actions?: ReactNode}) {
  const report = useInspection(id);
  const clock = useFleetClock();
  const {data} = report;

  return (
    <Screen
      title="Inspection"
      subtitle={data && `${vanInWords(data.vanId)} · ${clock.dayAndTimeOf(data.performedAt)}`}
      actions={actions}
      onRefresh={report.refetch}>
      <QueryView query={report}>{inspection => <FiledReport inspection={inspection} />}</QueryView>
    </Screen>
  );
}
