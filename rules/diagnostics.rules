    // Diagnostics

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
