    // Doctors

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
