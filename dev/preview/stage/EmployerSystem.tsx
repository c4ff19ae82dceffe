import {useMutation, useQuery} from '@tanstack/react-query';
import {SECOND_MS} from '@vanside/contract';
import {EMPLOYER_ACTIONS, type EmployerAction} from '../../employer/types';
import {devServer} from '../server';

const ACTION_LABELS: Record<EmployerAction, string> = {
  'send-route': 'Send a route',
  'send-safety-event': 'Send a safety event',
  'send-score': 'Revise a score',
  'pull-payroll': 'Pull payroll',
};

export function EmployerSystem() {
  const {data: logEntries = [], refetch} = useQuery({
    queryKey: ['employer-log'],
    queryFn: devServer.listEmployerLog,
    refetchInterval: 2 * SECOND_MS,
  });
  const actionMutation = useMutation({
    mutationFn: devServer.runEmployerAction,
    onSuccess: () => refetch(),
  });

  return (
    <section aria-label="Employer’s systems">
      <h2>Employer’s systems</h2>
      <small>They send to Maya Chen, and receive Cascade Parcel’s webhooks.</small>
      <div className="logins">
        {EMPLOYER_ACTIONS.map(action => (
          <button key={action} className="two-lines" onClick={() => actionMutation.mutate(action)}>
            <strong>{ACTION_LABELS[action]}</strong>
          </button>
        ))}
      </div>
      {actionMutation.error && <p role="alert">{actionMutation.error.message}</p>}
      {logEntries.length > 0 && (
        <ul className="feed" tabIndex={0}>
          {logEntries.map(({id, title, detail}) => (
            <li key={id} className="two-lines">
              {title}
              <small>{detail}</small>
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
