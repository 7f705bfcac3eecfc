import { saveHealthRecordings } from './saveHealthRecordings';

export const healthHandlers = { saveHealthRecordings };
