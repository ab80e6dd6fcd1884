    // Reminders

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
