import { DEMO_OWNER, DEMO_PEOPLE, RESTAURANT_PEOPLE } from './demo/people';
import { getPhoneApiUrl, LOCAL_API_URL, METRO_PORT, PREVIEW_PORT } from './devAddresses';

export function printInstructions(): void {
  console.log(`
Dinbahi is running. A page takes a minute to bundle the first time.

  Phone app in a browser   http://localhost:${PREVIEW_PORT}
  Owner's web version      http://localhost:${METRO_PORT}
  API                      ${LOCAL_API_URL}

Demo logins (sign-in codes appear in this terminal):

  Owner         ${DEMO_OWNER.email} (a shop and a restaurant)
  Manager       ${DEMO_PEOPLE.kavita.email}
  Staff         ${DEMO_PEOPLE.ravi.email} (daily pay), ${DEMO_PEOPLE.meena.email} (monthly pay)
  Field staff   ${DEMO_PEOPLE.arif.email}
  Night shift   ${DEMO_PEOPLE.gopal.email} (shop), ${RESTAURANT_PEOPLE.ramesh.email} (restaurant)

On a phone: join this network, open a development build and choose the server on port ${METRO_PORT}.
It calls the API at ${getPhoneApiUrl()}; set EXPO_PUBLIC_API_URL to change that.
`);
}
