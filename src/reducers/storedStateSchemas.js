import { allowNull, LANGUAGE_SCHEMA } from '@kushal/domain/common/schemaTypes.js';

// A slice that fails its schema is discarded, so these check only what selectors and pages
// dereference. Other properties are allowed.

const BOOLEAN = { type: 'boolean' };
const NUMBER = { type: 'number' };
const STRING = { type: 'string' };

const buildArray = items => ({ type: 'array', items });

const buildMap = values => ({ type: 'object', additionalProperties: values });

const buildObject = properties => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
});

/** A missing property of a slice gets its initial value. */
const buildSlice = properties => ({ type: 'object', properties });

const ROLE = { enum: ['patient', 'doctor', 'operator'] };

const APPOINTMENT = buildObject({ id: STRING, start: NUMBER, status: STRING, mode: STRING });

const SCHEDULE_PROPERTIES = { times: buildArray(STRING), days: buildArray(NUMBER) };

const REPLICATED_DOCUMENTS = {
  profiles: buildObject({ name: STRING, relation: STRING }),
  addresses: buildObject({ line: STRING, pinCode: STRING }),
  cartItems: buildObject({ productId: STRING, qty: NUMBER }),
  reminders: buildObject({
    ...SCHEDULE_PROPERTIES,
    label: STRING,
    pastSchedules: buildArray(buildObject(SCHEDULE_PROPERTIES)),
  }),
  doseLogs: buildObject({ reminderId: STRING, date: STRING, time: STRING, status: STRING }),
};

const OUTBOX_ENTRY = buildObject({
  id: STRING,
  collectionName: STRING,
  documentId: STRING,
  operation: { enum: ['set', 'update', 'delete', 'create'] },
  fields: allowNull({ type: 'object' }),
});

/** The stored form of each persisted slice, after its migrations. */
export const SLICE_SCHEMAS = {
  appointments: buildSlice({
    pendingBooking: allowNull(buildObject({ bookingKey: STRING, idempotencyKey: STRING })),
    upcoming: allowNull(buildObject({ appointments: buildArray(APPOINTMENT) })),
  }),
  cart: buildSlice({
    guestQuantities: buildMap(NUMBER),
    productsById: buildMap(
      buildObject({ id: STRING, name: STRING, mrpPaise: NUMBER, discountPct: NUMBER })
    ),
    previousUnitPrices: buildMap(NUMBER),
    prescriptionRecordId: allowNull(STRING),
    idempotencyKey: allowNull(STRING),
  }),
  catalogue: buildSlice({ recentSearches: buildArray(STRING) }),
  chat: buildSlice({ drafts: buildMap(STRING) }),
  facilities: buildSlice({
    byId: buildMap(
      buildObject({ id: STRING, name: STRING, type: STRING, lat: NUMBER, lng: NUMBER })
    ),
    facilityRevision: NUMBER,
    tombstoneRevision: NUMBER,
    lastUpdatedAt: allowNull(NUMBER),
  }),
  outbox: buildSlice({
    entries: buildArray(OUTBOX_ENTRY),
    lastSuccessAt: allowNull(NUMBER),
    isStalled: BOOLEAN,
  }),
  reminders: buildSlice({
    appointments: buildArray(APPOINTMENT),
    restrictions: buildArray(STRING),
    hasSchedulingFailed: BOOLEAN,
    hasAskedPermission: BOOLEAN,
    hidesMedicineNames: BOOLEAN,
  }),
  replica: buildSlice({
    documents: buildObject(
      Object.fromEntries(
        Object.entries(REPLICATED_DOCUMENTS).map(([name, schema]) => [name, buildMap(schema)])
      )
    ),
    receivedAt: buildMap(NUMBER),
  }),
  session: buildSlice({
    user: allowNull(buildObject({ id: STRING, role: ROLE })),
    activeRole: ROLE,
  }),
  settings: buildSlice({
    language: LANGUAGE_SCHEMA,
    isOnboarded: BOOLEAN,
    area: allowNull(buildObject({ pinCode: STRING })),
  }),
};

/** `npm run validators:build` compiles these to src/generated/storedStateValidators.js. */
export const SCHEMAS_BY_VALIDATOR_NAME = {
  validateSlices: { type: 'object', properties: SLICE_SCHEMAS },
  validateAuthUser: buildObject({
    uid: STRING,
    emailVerified: BOOLEAN,
    isAnonymous: BOOLEAN,
    stsTokenManager: buildObject({ refreshToken: STRING }),
  }),
};
