import { collectLicenses } from './collectLicenses';

console.log(JSON.stringify(collectLicenses(), null, 2));
