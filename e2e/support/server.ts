import {expect} from '@playwright/test';
import type {Role} from '@vanside/contract';
import axios from 'axios';
import {devServerClient, pinIn} from '../../dev/preview/dev-server-client';
import {createClient, type Client} from '../../server/test/client';

interface NewPerson {
  name: string;
  role: Role;
}

type SignedIn = NewPerson & {id: string; phone: string; accessToken: string; refreshToken: string};
export type Person = SignedIn & Client;

interface NewFleet<Key extends string> {
  name?: string;
  timezone?: string;
  cameraIntegration?: boolean;
  people?: Record<Key, NewPerson>;
}

const USUAL_PEOPLE = {
  driver: {name: 'Maya Torres', role: 'Driver'},
  otherDriver: {name: 'Andre Wells', role: 'Driver'},
  dispatcher: {name: 'Dana Brooks', role: 'Dispatcher'},
  hr: {name: 'Helen Park', role: 'HR'},
} satisfies Record<string, NewPerson>;

/** Sets a test's scene on the dev server, without going through the screens. */
export function testServer(url: string) {
  const dev = devServerClient(url);

  return {
    ...dev,
    url,
    callerWith: (token: string) => createClient(url, token).call,

    async createFleet<Key extends string = keyof typeof USUAL_PEOPLE>(fleet: NewFleet<Key> = {}) {
      const wanted = Object.entries<NewPerson>(fleet.people ?? USUAL_PEOPLE);
      const {data} = await axios.post<{fleet: {id: string; name: string}; people: SignedIn[]}>(
        `${url}/dev/fleets`,
        {...fleet, people: wanted.map(([, person]) => person)},
      );
      const people = data.people.map((person, index) => [
        wanted[index]?.[0],
        {...person, ...createClient(url, person.accessToken)},
      ]);
      return {...data.fleet, ...(Object.fromEntries(people) as Record<Key, Person>)};
    },

    /** The first person with this name or role in the demo fleets, which all tests share. */
    async demoLogin(nameOrRole: string) {
      const logins = await dev.logins();
      const login = logins.find(({name, role}) => name === nameOrRole || role === nameOrRole);
      if (!login) throw new Error(`The demo fleets have no ${nameOrRole}.`);
      const {accessToken} = await dev.signIn(login.phone);
      return {...login, ...createClient(url, accessToken)};
    },

    /** Waits until a number has been sent a sign-in code, and gives the newest. */
    async pinFor(phone: string) {
      const newest = async () => pinIn((await dev.texts(phone))[0]) ?? '';
      await expect.poll(newest, `a code texted to ${phone}`).not.toBe('');
      return newest();
    },
  };
}

export type TestServer = ReturnType<typeof testServer>;
export type Fleet = {id: string; name: string} & Record<keyof typeof USUAL_PEOPLE, Person>;
