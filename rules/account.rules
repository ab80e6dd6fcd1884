    // Account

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
