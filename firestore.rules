rules_version = '2';

// A request that no statement allows is denied, so a collection without a `match` block is
// server-only. docs/security.md has the access table, and tests/rules/ tests each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // ---- Helpers --------------------------------------------------------------------------------

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function documentPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getData(collection, id) {
      return get(documentPath(collection, id)).data;
    }

    function hasClaim(role) {
      return request.auth != null && request.auth.token.role == role;
    }

    // A claim outlives a demotion, so each role also needs its server-written document.
    function isOperator() {
      return hasClaim('operator') && getData('users', request.auth.uid).role == 'operator';
    }

    function isVerifiedDoctor() {
      return hasClaim('doctor') && getData('doctors', request.auth.uid).verification == 'verified';
    }

    function ownsStored() {
      return isUser(resource.data.userId);
    }

    // A token outlives a deleted account, so a write also needs the users document.
    function ownsProposed() {
      return isUser(request.resource.data.userId)
        && exists(documentPath('users', request.auth.uid));
    }

    // True for a create or an update by the owner that keeps the owner.
    function isOwnerWrite() {
      return ownsProposed() && (resource == null || ownsStored());
    }

    // The outbox may replay a delete, so deleting a missing document succeeds.
    function isOwnerDelete() {
      return request.auth != null && (resource == null || ownsStored());
    }

    function ownsProfile(profileId) {
      return isUser(getData('profiles', profileId).userId);
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().hasOnly(fields)
        && request.resource.data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() >= 1 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function hasLimit(maximum) {
      return request.query.limit <= maximum;
    }

    // ---- Account --------------------------------------------------------------------------------

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['language'])
        && request.resource.data.language in ['en', 'bn', 'hi'];
    }

    function isValidProfile(profile) {
      return hasExactFields(['userId', 'name', 'dob', 'relation', 'sex', 'guardianConsentAt'])
        && isText(profile.name, 80)
        && (profile.dob == null || isDate(profile.dob))
        && profile.relation in ['self', 'child', 'parent', 'spouse', 'other']
        && profile.sex in ['female', 'male', 'other', null]
        && (profile.guardianConsentAt is int
          || (profile.guardianConsentAt == null && profile.relation != 'child'));
    }

    match /profiles/{profileId} {
      // The server creates the self profile, and only account deletion removes it.
      function isSelfProfile() {
        return profileId == request.auth.uid + '_self';
      }

      allow read: if ownsStored();
      allow create, update: if isOwnerWrite()
        && isValidProfile(request.resource.data)
        && isSelfProfile() == (request.resource.data.relation == 'self');
      allow delete: if isOwnerDelete() && !isSelfProfile();
    }

    function isValidAddress(address) {
      return hasExactFields(['userId', 'label', 'line', 'pinCode', 'phone', 'lat', 'lng'])
        && isText(address.label, 30)
        && isText(address.line, 200)
        && address.pinCode.matches('[1-9][0-9]{5}')
        && address.phone.matches('[+]91[6-9][0-9]{9}')
        && (address.lat == null || address.lat is number)
        && (address.lng == null || address.lng is number);
    }

    match /addresses/{addressId} {
      allow read: if ownsStored();
      allow create, update: if isOwnerWrite() && isValidAddress(request.resource.data);
      allow delete: if isOwnerDelete();
    }

    match /serviceAreas/{pinCode} {
      allow get: if resource == null || resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(500)) || isOperator();
    }

    match /notifications/{notificationId} {
      allow read: if ownsStored();
    }

    match /auditEvents/{eventId} {
      allow read: if isOperator();
    }

    // ---- Catalogue ------------------------------------------------------------------------------

    match /products/{productId} {
      allow get: if resource == null || resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(50)) || isOperator();
    }

    match /suppliers/{supplierId} {
      allow get: if resource == null || resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(50)) || isOperator();
    }

    // ---- Search ---------------------------------------------------------------------------------

    // The app fetches a shard by id, so no client lists them.
    match /searchShards/{shardId} {
      allow get: if true;
    }

    // ---- Orders ---------------------------------------------------------------------------------

    // The id holds the owner and the product, so a cart has one line for each product.
    function isValidCartItem(itemId, item) {
      return hasExactFields(['userId', 'productId', 'qty'])
        && isText(item.productId, 200)
        && itemId == item.userId + '_' + item.productId
        && isIntegerBetween(item.qty, 1, 10);
    }

    match /cartItems/{itemId} {
      allow read: if ownsStored();
      allow create, update: if isOwnerWrite() && isValidCartItem(itemId, request.resource.data);
      // A delete that passed only for a missing item would reveal what another user's cart holds.
      allow delete: if isUser(itemId.split('_')[0]);
    }

    match /orders/{orderId} {
      allow read: if ownsStored() || isOperator();
    }

    // ---- Doctors --------------------------------------------------------------------------------

    match /doctors/{doctorId} {
      allow get: if resource == null
        || resource.data.verification == 'verified'
        || isUser(doctorId)
        || isOperator();
      allow list: if (resource.data.verification == 'verified' && hasLimit(100)) || isOperator();
    }

    match /doctorIndex/{shardId} {
      allow get: if true;
      allow list: if hasLimit(20);
    }

    // Only a verified doctor has slots, and a slot names no patient.
    match /slots/{slotId} {
      allow get: if true;
      allow list: if hasLimit(100);
    }

    match /slotTemplates/{doctorId} {
      allow get: if isUser(doctorId);
    }

    match /doctorApplications/{userId} {
      allow get: if isUser(userId) || isOperator();
      allow list: if isOperator();
    }

    // ---- Appointments ---------------------------------------------------------------------------

    match /appointments/{appointmentId} {
      allow read: if ownsStored() || (isUser(resource.data.doctorId) && isVerifiedDoctor());
    }

    match /reviews/{reviewId} {
      function isOfVerifiedDoctor() {
        return getData('doctors', resource.data.doctorId).verification == 'verified';
      }

      allow get: if isOperator() || isOfVerifiedDoctor();
      allow list: if isOperator() || (hasLimit(50) && isOfVerifiedDoctor());
    }

    // ---- Records --------------------------------------------------------------------------------
    // The limits repeat those of functions/domain/records/files.js.

    function isSharedWithCaller(recordId, ownerId) {
      return isVerifiedDoctor()
        && getData('recordShares', recordId + '_' + request.auth.uid).userId == ownerId;
    }

    function hasValidRecordDetails(record) {
      return ownsProfile(record.profileId)
        && record.type in ['prescription', 'report', 'discharge', 'other']
        && isText(record.title, 100)
        && isDate(record.date)
        && (record.conditionCode == null || record.conditionCode.matches('[A-Z][0-9]{2}'))
        && isOptionalText(record.conditionTitle, 100)
        && record.searchKeys is list
        && record.searchKeys.size() <= 200
        && record.searchKeys.join('').size() <= 4800;
    }

    match /records/{recordId} {
      // A file of another user or record counts as null, which fails the sum.
      function getOwnByteCount(file) {
        return isUser(file.userId) && file.recordId == recordId ? file.byteCount : null;
      }

      function getPageByteCount(fileIds, index) {
        return index < fileIds.size() ? getOwnByteCount(getData('files', fileIds[index])) : 0;
      }

      function hasValidPages(fileIds) {
        return fileIds is list
          && isIntegerBetween(fileIds.size(), 1, 8)
          && getPageByteCount(fileIds, 0) + getPageByteCount(fileIds, 1)
            + getPageByteCount(fileIds, 2) + getPageByteCount(fileIds, 3)
            + getPageByteCount(fileIds, 4) + getPageByteCount(fileIds, 5)
            + getPageByteCount(fileIds, 6) + getPageByteCount(fileIds, 7) <= 10 * 1024 * 1024;
      }

      allow get: if request.auth != null
        && (resource == null || ownsStored() || isSharedWithCaller(recordId, resource.data.userId));
      allow list: if ownsStored();
      allow create: if ownsProposed()
        && hasExactFields([
          'userId', 'profileId', 'type', 'title', 'date', 'conditionCode', 'conditionTitle',
          'fileIds', 'source', 'prescription', 'searchKeys', 'createdAt'
        ])
        && request.resource.data.source == 'upload'
        && request.resource.data.prescription == null
        && request.resource.data.createdAt is int
        && hasValidRecordDetails(request.resource.data)
        && hasValidPages(request.resource.data.fileIds);
      allow update: if isOwnerWrite()
        && resource.data.source == 'upload'
        && changesOnly([
          'profileId', 'type', 'title', 'date', 'conditionCode', 'conditionTitle', 'searchKeys'
        ])
        && hasValidRecordDetails(request.resource.data);
      allow delete: if isOwnerDelete();
    }

    function isValidPatientCopy(patient) {
      return patient.keys().hasOnly(['name', 'dob', 'sex'])
        && isText(patient.name, 80)
        && (patient.dob == null || isDate(patient.dob))
        && patient.sex in ['female', 'male', 'other', null];
    }

    match /recordShares/{shareId} {
      function isValidShare(share) {
        let record = getData('records', share.recordId);
        return hasExactFields([
            'userId', 'profileId', 'recordId', 'doctorId', 'doctorName', 'patient', 'grantedAt'
          ])
          && shareId == share.recordId + '_' + share.doctorId
          && record.userId == share.userId
          && record.profileId == share.profileId
          && getData('doctors', share.doctorId).verification == 'verified'
          && isText(share.doctorName, 100)
          && isValidPatientCopy(share.patient)
          && share.grantedAt is int;
      }

      // One doctor must not learn from the ids which other doctors a record is shared with.
      function isShareIdOfCaller() {
        let recordId = shareId.replace('_[^_]*$', '');
        return shareId == recordId + '_' + request.auth.uid
          || !exists(documentPath('records', recordId))
          || isUser(getData('records', recordId).userId);
      }

      // A listener on a revoked share receives the missing document instead of an error.
      allow get: if request.auth != null && resource == null && isShareIdOfCaller();
      allow read: if ownsStored() || (isUser(resource.data.doctorId) && isVerifiedDoctor());
      allow create, update: if isOwnerWrite() && isValidShare(request.resource.data);
      allow delete: if ownsStored();
    }

    match /files/{fileId} {
      function isOperatorCopy(file) {
        return file.kind in ['order', 'application'];
      }

      function canReadFile(file) {
        return isUser(file.userId)
          || (isOperatorCopy(file)
            ? isOperator()
            : isSharedWithCaller(file.recordId, file.userId)
              && fileId in getData('records', file.recordId).fileIds);
      }

      // An owner who could delete a lab's page could upload a forged one under the same id.
      function canDeleteFile(file) {
        return isUser(file.userId) && file.kind == 'upload';
      }

      function isValidUpload(file) {
        return hasExactFields(['userId', 'recordId', 'kind', 'mime', 'byteCount', 'pendingSince'])
          && file.recordId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
          && file.kind == 'upload'
          && file.mime in ['image/jpeg', 'image/png', 'application/pdf']
          && isIntegerBetween(file.byteCount, 1, 10 * 1024 * 1024)
          && file.pendingSince == request.time;
      }

      allow get: if request.auth != null && (resource == null || canReadFile(resource.data));
      allow create: if ownsProposed() && isValidUpload(request.resource.data);
      // Deleting a file without its chunks would leave them unreachable.
      allow delete: if request.auth != null
        && (resource == null || canDeleteFile(resource.data))
        && !existsAfter(/databases/$(database)/documents/files/$(fileId)/chunks/0);

      match /chunks/{chunkId} {
        // Each pattern is the base64 form of the type's leading bytes.
        function hasSignature(base64, mime) {
          return base64.matches({
            'image/jpeg': '/9j/.*',
            'image/png': 'iVBORw0KGg[o-r].*',
            'application/pdf': 'JVBERi[0-3].*'
          }[mime]);
        }

        function encodesByteCount(base64, byteCount) {
          let paddingLength = (3 - byteCount % 3) % 3;
          return base64.size() * 3 == (byteCount + paddingLength) * 4
            && base64.matches('[A-Za-z0-9+/]+' + ['', '=', '=='][paddingLength]);
        }

        // Each chunk is full except the last, so the chunks total exactly `byteCount`.
        function isValidChunk(base64, file) {
          let chunkByteCount = 512 * 1024;
          let remainingByteCount = file.byteCount - int(chunkId) * chunkByteCount;
          return chunkId.matches('1?[0-9]')
            && remainingByteCount > 0
            && base64 is string
            && encodesByteCount(
              base64,
              remainingByteCount < chunkByteCount ? remainingByteCount : chunkByteCount
            )
            && (chunkId != '0' || hasSignature(base64, file.mime));
        }

        allow read: if canReadFile(getData('files', fileId));
        allow create: if isUser(getData('files', fileId).userId)
          && getData('files', fileId).kind == 'upload'
          && hasExactFields(['base64'])
          && isValidChunk(request.resource.data.base64, getData('files', fileId));
        allow delete: if request.auth != null
          && (resource == null || canDeleteFile(getData('files', fileId)));
      }
    }

    // ---- Chat -----------------------------------------------------------------------------------

    function isChatParticipant(chat) {
      return isUser(chat.patientUserId) || (isUser(chat.doctorId) && isVerifiedDoctor());
    }

    match /chatThreads/{threadId} {
      // The app listens to a thread before its first message creates it. For anyone else, a
      // missing thread must look like an existing one, or the id would reveal who sees a doctor.
      allow get: if resource == null && request.auth.uid in threadId.split('_');
      allow read: if isChatParticipant(resource.data);
    }

    match /messages/{messageId} {
      function isAppointmentOf(appointment, message) {
        return appointment.userId == message.patientUserId
          && appointment.doctorId == message.doctorId;
      }

      // A patient can open a thread. A doctor can open one only with a patient who has booked.
      function isThreadOpen(message) {
        return exists(documentPath('chatThreads', message.threadId))
          ? getData('chatThreads', message.threadId).blockedBy == {'patient': false, 'doctor': false}
          : isUser(message.patientUserId)
            || isAppointmentOf(getData('appointments', message.appointmentId), message);
      }

      function hasValidContent(message) {
        return message.recordId == null
          ? isText(message.body, 2000)
          : isUser(message.patientUserId)
            && isUser(getData('records', message.recordId).userId)
            && (message.body == '' || isText(message.body, 2000));
      }

      function isValidMessage(message) {
        return hasExactFields([
            'threadId', 'patientUserId', 'doctorId', 'senderId', 'body', 'recordId',
            'appointmentId', 'sentAt', 'readAt'
          ])
          && isUser(message.senderId)
          && isChatParticipant(message)
          && message.patientUserId != message.doctorId
          && message.threadId == message.patientUserId + '_' + message.doctorId
          && message.sentAt == request.time
          && message.readAt == null
          && isOptionalText(message.appointmentId, 200)
          && exists(documentPath('users', message.patientUserId))
          && getData('doctors', message.doctorId).verification == 'verified'
          && hasValidContent(message)
          && isThreadOpen(message);
      }

      // After a refusal, the outbox checks whether an earlier attempt delivered the message.
      allow get: if request.auth != null && resource == null;
      allow read: if isChatParticipant(resource.data);
      allow create: if isValidMessage(request.resource.data);
    }

    match /abuseReports/{reportId} {
      allow read: if isOperator();
    }

    // ---- Video ----------------------------------------------------------------------------------
    // The room's hours repeat those of functions/domain/video/room.js.

    match /callSignals/{signalId} {
      function isCallParticipant(appointment) {
        return isUser(appointment.userId) || (isUser(appointment.doctorId) && isVerifiedDoctor());
      }

      function isRoomOpen(appointment, closesAt) {
        return appointment.mode == 'video'
          && appointment.status == 'confirmed'
          && closesAt == appointment.start + (appointment.durationMin + 60) * 60000
          && request.time.toMillis() >= appointment.start
          && request.time.toMillis() < closesAt;
      }

      function isValidSignal(signal) {
        let appointment = getData('appointments', signal.appointmentId);
        return hasExactFields([
            'userId', 'appointmentId', 'closesAt', 'sessionId', 'peerSessionId', 'sdp',
            'candidates', 'isCameraOn', 'isMicrophoneOn'
          ])
          && signalId == signal.appointmentId + '_' + signal.userId
          && isCallParticipant(appointment)
          && isRoomOpen(appointment, signal.closesAt)
          && isText(signal.sessionId, 40)
          && isOptionalText(signal.peerSessionId, 40)
          && isOptionalText(signal.sdp, 50000)
          && signal.candidates is list
          && signal.candidates.size() <= 100
          && signal.candidates.join('').size() <= 50000
          && signal.isCameraOn is bool
          && signal.isMicrophoneOn is bool;
      }

      // A participant listens to the other's signal before it exists.
      allow get: if request.auth != null
        && (resource == null
          || isCallParticipant(getData('appointments', resource.data.appointmentId)));
      allow create, update: if isOwnerWrite() && isValidSignal(request.resource.data);
      allow delete: if isOwnerDelete();
    }

    // ---- Reminders ------------------------------------------------------------------------------

    function isTimeList(times) {
      return times is list
        && times.size() <= 8
        && times.toSet().size() == times.size()
        && times.join(' ').matches('(([01][0-9]|2[0-3]):[0-5][0-9] ?)+')
        && times.join('').size() == times.size() * 5;
    }

    function isValidDoseSchedule(schedule) {
      return isTimeList(schedule.times)
        && schedule.days is list
        && isIntegerBetween(schedule.days.size(), 1, 7)
        && schedule.days.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && isDate(schedule.startDate)
        && (schedule.endDate == null
          || (isDate(schedule.endDate) && schedule.endDate >= schedule.startDate))
        && schedule.activeSince is int;
    }

    function isValidPastSchedule(schedules, index) {
      return schedules.size() <= index
        || (schedules[index].size() == 6
          && isValidDoseSchedule(schedules[index])
          && schedules[index].activeUntil is int);
    }

    // Rules have no loops, and a request may evaluate at most 1,000 expressions.
    function isValidPastScheduleList(schedules) {
      return schedules is list
        && schedules.size() <= 3
        && isValidPastSchedule(schedules, 0)
        && isValidPastSchedule(schedules, 1)
        && isValidPastSchedule(schedules, 2);
    }

    function isValidSupply(supply) {
      return supply.size() == 3
        && supply.tabletCount is number && supply.tabletCount >= 0 && supply.tabletCount <= 999
        && supply.tabletsPerDose is number
        && supply.tabletsPerDose >= 0.25 && supply.tabletsPerDose <= 10
        && supply.countedAt is int;
    }

    function isValidReminder(reminder) {
      return hasExactFields([
          'userId', 'profileId', 'label', 'productId', 'form', 'dose', 'foodTiming', 'times',
          'days', 'startDate', 'endDate', 'supply', 'active', 'activeSince', 'pastSchedules'
        ])
        && isText(reminder.label, 200)
        && isOptionalText(reminder.productId, 200)
        && isOptionalText(reminder.form, 30)
        && isText(reminder.dose, 60)
        && reminder.foodTiming in ['before', 'with', 'after', 'any']
        && isValidDoseSchedule(reminder)
        && (reminder.supply == null || isValidSupply(reminder.supply))
        && reminder.active is bool
        && isValidPastScheduleList(reminder.pastSchedules);
    }

    match /reminders/{reminderId} {
      allow read: if ownsStored();
      allow create, update: if isOwnerWrite()
        && isValidReminder(request.resource.data)
        && ownsProfile(request.resource.data.profileId);
      allow delete: if isOwnerDelete();
    }

    function isValidDoseLog(log, logId) {
      return hasExactFields([
          'userId', 'reminderId', 'date', 'time', 'status', 'answeredAt', 'snoozedUntil'
        ])
        && isDate(log.date)
        && isTimeList([log.time])
        && logId == log.reminderId + '_' + log.date + '_' + log.time.replace(':', '')
        && log.answeredAt is int
        && (log.status == 'snoozed'
          ? log.snoozedUntil is int
          : log.status in ['taken', 'skipped'] && log.snoozedUntil == null);
    }

    match /doseLogs/{logId} {
      allow read: if ownsStored();
      allow create, update: if isOwnerWrite()
        && isValidDoseLog(request.resource.data, logId)
        && isUser(getData('reminders', request.resource.data.reminderId).userId);
      allow delete: if isOwnerDelete();
    }

    // ---- Facilities -----------------------------------------------------------------------------

    match /facilities/{facilityId} {
      allow get: if resource.data.verified || isOperator();
      allow list: if (resource.data.verified == true && hasLimit(250)) || isOperator();
    }

    match /facilityTombstones/{facilityId} {
      allow list: if hasLimit(250);
    }

    // ---- Diagnostics ----------------------------------------------------------------------------

    match /labTests/{testId} {
      allow get: if resource.data.active || isOperator();
      allow list: if (resource.data.active == true && hasLimit(100)) || isOperator();
    }

    match /labTestIndex/names {
      allow get: if true;
    }

    match /labRequests/{requestId} {
      allow read: if ownsStored() || isOperator();
    }

    // ---- Tips -----------------------------------------------------------------------------------

    match /tips/{tipId} {
      allow get: if resource.data.isPublished || isOperator();
      allow list: if (resource.data.isPublished == true && hasLimit(50)) || isOperator();
    }
  }
}
