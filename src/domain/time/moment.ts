// The 10-year build is 60 kB; the default build's full history is over 700 kB.
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
