    // Appointments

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
