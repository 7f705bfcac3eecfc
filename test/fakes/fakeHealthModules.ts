// Stand-ins for the two native health libraries, written from their type declarations and native sources.

const HEALTH_CONNECT_PAGE_SIZE = 1000;

/** Each of `samples` holds `quantities` by unit. The first is the unit that the player prefers. */
export function createFakeHealthKit({ samples = [], isAvailable = true, isReadAllowed = true } = {}) {
  const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
  let requestedTypes = [];

  return {
    AuthorizationRequestStatus,
    isHealthDataAvailable: () => isAvailable,

    async requestAuthorization({ toRead }) {
      requestedTypes = toRead;
      return true;
    },

    async getRequestStatusForAuthorization({ toRead }) {
      const isRequested = toRead.every((type) => requestedTypes.includes(type));
      return isRequested ? AuthorizationRequestStatus.unnecessary : AuthorizationRequestStatus.shouldRequest;
    },

    async queryQuantitySamples(identifier, { unit, limit, filter: { date } }) {
      if (!requestedTypes.includes(identifier))
        throw new Error(`authorization for ${identifier} is not determined`);
      if (limit === undefined) throw new Error('limit is required');
      if (!isReadAllowed) return [];

      return samples
        .filter(({ quantityType }) => quantityType === identifier)
        .filter(({ startDate, endDate }) => endDate >= date.startDate && startDate < date.endDate)
        .slice(0, limit > 0 ? limit : undefined)
        .map(({ quantities, ...sample }) => ({
          ...sample,
          quantity: quantities[unit ?? Object.keys(quantities)[0]],
        }));
    },
  };
}

/** `records` is keyed by record type. */
export function createFakeHealthConnect({
  records = {},
  sdkStatus = 3,
  grantedTypes = ['HeartRate', 'ActiveCaloriesBurned', 'TotalCaloriesBurned', 'Steps', 'Distance'],
  lastPageToken = null,
} = {}) {
  let isInitialized = false;

  function assertInitialized() {
    if (!isInitialized) throw new Error('Health Connect client is not initialized');
  }

  return {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    getSdkStatus: async () => sdkStatus,
    openHealthConnectSettings: jest.fn(),

    async initialize() {
      isInitialized = true;
      return true;
    },

    async requestPermission(permissions) {
      assertInitialized();
      return permissions.filter(({ recordType }) => grantedTypes.includes(recordType));
    },

    async getGrantedPermissions() {
      assertInitialized();
      return grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
    },

    async readRecords(recordType, { timeRangeFilter, pageToken }) {
      assertInitialized();
      if (!grantedTypes.includes(recordType))
        throw new Error(`permission to read ${recordType} is not granted`);
      if (pageToken === '') throw new Error('pageToken is empty');

      const matchingRecords = (records[recordType] ?? []).filter(
        ({ startTime }) => startTime >= timeRangeFilter.startTime && startTime < timeRangeFilter.endTime,
      );
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + HEALTH_CONNECT_PAGE_SIZE;
      return {
        records: matchingRecords.slice(startIndex, endIndex),
        pageToken: endIndex < matchingRecords.length ? String(endIndex) : lastPageToken,
      };
    },
  };
}
