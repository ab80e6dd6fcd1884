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
