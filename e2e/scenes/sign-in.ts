import type {Phone} from '../support/phone';
import type {Scene} from './scene';

async function requestCode(phone: Phone, phoneNumber: string) {
  await phone.field('Phone number').fill(phoneNumber);
  await phone.button('Send code').click();
}

export const scenes: Scene[] = [
  {name: 'phone'},
  {name: 'country', navigate: phone => phone.button('Country: US +1').click()},
  {
    name: 'refused',
    async navigate(phone) {
      await requestCode(phone, '+19075550199');
      await phone.text("We couldn't sign you in. Ask your dispatcher.").waitFor();
    },
  },
  {
    name: 'pin',
    async navigate(phone, server) {
      const {driver} = await server.createFleet();
      await requestCode(phone, driver.phone);
      await phone.field('6-digit code').fill('482');
    },
  },
];
