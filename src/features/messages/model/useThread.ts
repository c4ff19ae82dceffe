import {useQuery} from '@tanstack/react-query';
import {isOnlooker, routes, type Me, type Thread} from '@vanside/contract';
import type {ThreadAddress} from '@/entities/message';
import {hasStatus, useWrite} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useErrorToast} from '@/shared/ui/useErrorToast';
import {getThreadOptions, type ThreadTarget} from './threadQuery';

function getDriverHeader({fleet}: Me, address?: ThreadAddress) {
  return {
    title: address?.kind,
    subtitle: fleet.name,
    phone: address?.kind === 'Dispatch' ? fleet.dispatchPhone : null,
  };
}

function getStaffHeader({role}: Me, address?: ThreadAddress, thread?: Thread) {
  const routeLabel = thread?.routeCode ? `Route ${thread.routeCode}` : 'No route today';
  return {
    title: address?.driverName,
    subtitle: thread && (role === 'HR' ? `${thread.kind} · ${routeLabel}` : routeLabel),
    phone: thread?.driverPhone,
  };
}

export function useThread(target: ThreadTarget) {
  const me = useMe();
  const query = useQuery(getThreadOptions(useSession(), target));
  const waiveMutation = useWrite(routes.waiveReply, {onError: useErrorToast()});

  const thread = query.data;
  const isDriver = me.role === 'Driver';
  // The outbox needs only the address, so an uncached thread accepts messages offline.
  const address = thread ?? ('kind' in target ? target : undefined);
  const canWaiveReply = !isDriver && thread?.awaitingReply && !isOnlooker(me.role, thread.kind);

  return {
    query,
    thread,
    address: hasStatus(query.error, 404) ? undefined : address,
    header: isDriver ? getDriverHeader(me, address) : getStaffHeader(me, address, thread),
    waiveReply: canWaiveReply
      ? () => waiveMutation.mutate({params: {id: thread.id}, body: {seq: thread.lastSeq}})
      : undefined,
  };
}
