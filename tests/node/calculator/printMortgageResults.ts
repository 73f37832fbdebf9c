// Runs in a child process, because a time zone set inside Jest does not reach `Date`.
import { readFileSync } from 'node:fs';
import { calculateMortgage } from '../../../src/features/calculator/calculateMortgage';

const inputs = JSON.parse(readFileSync(0, 'utf8'));
const utcOffsetHours = -new Date('2027-01-08T00:00:00Z').getTimezoneOffset() / 60;

console.log(JSON.stringify({ utcOffsetHours, results: inputs.map(calculateMortgage) }));
