    // Chat

    function isChatParticipant(chat) {
      return isUser(chat.patientUserId) || (isUser(chat.doctorId) && isVerifiedDoctor());
    }

    match /chatThreads/{threadId} {
      // The app listens to a thread before its first message creates it.
      allow get: if request.auth != null && resource == null;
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
