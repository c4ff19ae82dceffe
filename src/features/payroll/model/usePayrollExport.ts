import {
  buildAdpFileName,
  buildCsvFileName,
  countOf,
  formatDriverNames,
  getAdpSettings,
  routes,
  selectAdpOmissions,
  type PayPeriod,
  type PayrollEntry,
  type RouteQuery,
} from '@vanside/contract';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {messageOf, useOnlineAction, type Api} from '@/shared/api';
import {useDevice} from '@/shared/device';
import {useNavigate} from '@/shared/navigation';

export function usePayrollExport(period: PayPeriod, entries: PayrollEntry[]) {
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const {open} = useNavigate();

  async function shareFile(api: Api, name: string, query: RouteQuery<typeof routes.exportPayroll>) {
    const content = await api.download(routes.exportPayroll, {query});
    await device.share({name, type: 'text/csv', content});
  }

  /** Resolves to true without asking when `entriesWithoutId` is empty. */
  async function confirmMissingIds(entriesWithoutId: PayrollEntry[], consequence: string) {
    if (entriesWithoutId.length === 0) return true;
    return confirm({
      title: `${countOf(entriesWithoutId.length, 'driver has', 'drivers have')} no payroll ID`,
      message: `${formatDriverNames(entriesWithoutId)} ${consequence}`,
      confirmLabel: 'Share anyway',
    });
  }

  async function offerAdpSetup() {
    const isConfirmed = await confirm({
      title: 'Set up ADP first',
      message: 'The file needs your company code and leave code. Add them under ADP export.',
      confirmLabel: 'Open Fleet settings',
    });
    if (isConfirmed) open('FleetSettings');
  }

  async function shareCsv(api: Api) {
    const entriesWithoutId = entries.filter(({payrollId}) => !payrollId);
    if (!(await confirmMissingIds(entriesWithoutId, 'will have a blank ID in the file.'))) return;
    await shareFile(api, buildCsvFileName(period), {...period, format: 'csv'});
  }

  async function shareAdp(api: Api) {
    const settings = getAdpSettings(await api.call(routes.getFleet));
    if (!settings) return offerAdpSetup();
    const omittedEntries = selectAdpOmissions(entries);
    const consequence = "will be left out, so you'll need to enter their leave in ADP by hand.";
    if (!(await confirmMissingIds(omittedEntries, consequence))) return;
    const allowPartial = omittedEntries.length > 0;
    await shareFile(api, buildAdpFileName(settings), {...period, format: 'adp', allowPartial});
  }

  const options = {
    action: 'Sharing payroll',
    onError: (error: Error) => toast(messageOf(error), {tone: 'danger'}),
  };
  return {
    csvMutation: useOnlineAction(shareCsv, options),
    adpMutation: useOnlineAction(shareAdp, options),
  };
}
