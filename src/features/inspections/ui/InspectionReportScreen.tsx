import {
  ITEM_LABELS,
  isStaff,
  routes,
  type Inspection,
  type InspectionItem,
} from '@vanside/contract';
import {useState, type ReactNode} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useFleetClock, useToday} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import type {ReportedDefect} from '../model/useResolveDefect';
import {vanInWords} from '../model/words';
import {DefectOutcome} from './report/DefectOutcome';
import {ReportBody} from './report/ReportBody';
import {ReportDetails} from './report/ReportDetails';
import {ResolveSheet} from './review/ResolveSheet';

function FiledReport({inspection}: {inspection: Inspection}) {
  const forStaff = isStaff(useMe().role);
  const isTodays = inspection.date === useToday();
  const [resolving, setResolving] = useState<ReportedDefect>();

  function renderOutcome(item: InspectionItem) {
    const defect = inspection.defects.find(candidate => candidate.item === item);
    if (!defect) return null;
    if (defect.resolution || !forStaff) return <DefectOutcome defect={defect} />;
    return (
      <Button
        size="medium"
        label="Resolve"
        aria-label={`Resolve ${ITEM_LABELS[item].toLowerCase()}`}
        onPress={() => setResolving(defect)}
      />
    );
  }

  return (
    <>
      {isTodays && !forStaff && (
        <Banner
          tone="good"
          title="Done for today"
          message="This report can't be changed. If you find something new, message dispatch."
        />
      )}
      <ReportBody
        odometer={inspection.odometer}
        entries={inspection.items.map(entry => ({...entry, photos: entry.photoKeys}))}
        renderOutcome={renderOutcome}
      />
      <ReportDetails inspection={inspection} forStaff={forStaff} />
      {resolving && (
        <ResolveSheet
          inspection={inspection}
          defect={resolving}
          onClose={() => setResolving(undefined)}
        />
      )}
    </>
  );
}

export function InspectionReportScreen({
  id,
  actions,
}: ScreenParams['InspectionReport'] & {actions?: ReactNode}) {
  const report = useRead(routes.getInspection, {params: {id}});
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
