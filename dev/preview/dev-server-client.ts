import {PIN_LENGTH, type PushMessage, type Role} from '@vanside/contract';
import axios from 'axios';
import type {Tokens} from '@/shared/device';
import type {EmployerAction, EmployerLogEntry} from '../employer/types';

export interface TestLogin {
  name: string;
  phone: string;
  role: Role;
  fleetName: string;
}

interface ReceivedText {
  phone: string;
  text: string;
  sentAt: string;
}

export const pinIn = (received?: ReceivedText) =>
  received?.text.match(`\\b\\d{${PIN_LENGTH}}\\b`)?.[0];

/** The routes that only the dev server has. Lists come newest first. */
export function devServerClient(serverUrl: string) {
  const http = axios.create({baseURL: `${serverUrl}/dev`});
  const list = async <Item>(path: string, params?: object) =>
    (await http.get<{items: Item[]}>(path, {params})).data.items;

  return {
    logins: () => list<TestLogin>('/logins'),
    texts: (phone?: string) => list<ReceivedText>('/sms', {phone}),
    pushes: (token: string) => list<PushMessage>('/pushes', {token}),
    listEmployerLog: () => list<EmployerLogEntry>('/employer/log'),
    runEmployerAction: (action: EmployerAction) => http.post(`/employer/${action}`),
    signIn: async (phone: string) => (await http.post<Tokens>('/sign-ins', {phone})).data,
  };
}
