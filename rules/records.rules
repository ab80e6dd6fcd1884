    // Records. The limits repeat those of functions/domain/records/files.js.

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

      // A listener on a revoked share receives the missing document instead of an error.
      allow get: if request.auth != null && resource == null;
      allow read: if ownsStored() || (isUser(resource.data.doctorId) && isVerifiedDoctor());
      allow create, update: if isOwnerWrite() && isValidShare(request.resource.data);
      allow delete: if isOwnerDelete();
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

      function canDeleteFile(file) {
        return isUser(file.userId) && !isOperatorCopy(file);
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
        function hasSignature(content, mime) {
          let signature = {
            'image/jpeg': 'FFD8FF',
            'image/png': '89504E470D0A1A0A',
            'application/pdf': '255044462D'
          }[mime];
          return content.toHexString()[0:signature.size()] == signature;
        }

        // Each chunk is full except the last, so the chunks total exactly `byteCount`.
        function isValidChunk(content, file) {
          let chunkByteCount = 512 * 1024;
          let remainingByteCount = file.byteCount - int(chunkId) * chunkByteCount;
          return chunkId.matches('1?[0-9]')
            && remainingByteCount > 0
            && content is bytes
            && content.size()
              == (remainingByteCount < chunkByteCount ? remainingByteCount : chunkByteCount)
            && (chunkId != '0' || hasSignature(content, file.mime));
        }

        allow read: if canReadFile(getData('files', fileId));
        allow create: if isUser(getData('files', fileId).userId)
          && getData('files', fileId).kind == 'upload'
          && hasExactFields(['bytes'])
          && isValidChunk(request.resource.data.bytes, getData('files', fileId));
        allow delete: if request.auth != null
          && (resource == null || canDeleteFile(getData('files', fileId)));
      }
    }
