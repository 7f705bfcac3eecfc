export class HealthAccessError extends Error {
  constructor(sourceId: string) {
    super(`read access to health source ${sourceId} is not granted`);
    this.name = 'HealthAccessError';
  }
}
