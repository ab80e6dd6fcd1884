    // Video. The room's hours repeat those of functions/domain/video/room.js.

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
