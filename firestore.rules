rules_version = '2';

// Clients create and delete nothing, and update three fields. Cloud Functions write the rest.
// A path without a rule (docs/server.md lists them) is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getFriendshipPath(uid) {
      let callerId = request.auth.uid;
      let friendshipId = uid < callerId ? uid + '_' + callerId : callerId + '_' + uid;
      return /databases/$(database)/documents/friendships/$(friendshipId);
    }

    function hasFriendshipStatus(uid, status) {
      return request.auth != null
        && exists(getFriendshipPath(uid))
        && get(getFriendshipPath(uid)).data.status == status;
    }

    function isOwnerOrFriend(uid) {
      return isOwner(uid) || hasFriendshipStatus(uid, 'accepted');
    }

    function isSuspended(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data.get('isSuspended', false);
    }

    function hasPendingRequestFrom(uid) {
      return hasFriendshipStatus(uid, 'pending')
        && get(getFriendshipPath(uid)).data.requesterId == uid;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isConsentVersion(value) {
      return value == null || value is int;
    }

    function isRecipientName(value) {
      return value == null || (value is string && value.size() <= 60);
    }

    // Mirrors common/displayName.ts. A pattern counts code points, unlike size().
    function isDisplayName(value) {
      return value is string
        && value.matches('[^\\p{Cc}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]{1,30}')
        && !value.matches('[\\p{Z}\\p{Cf}\\p{M}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
    }

    function isHexColor(value) {
      return value is string && value.matches('#[0-9a-fA-F]{6}');
    }

    // Mirrors avatarTraitsSchema in common/sprite/schemas.ts.
    function isAvatarTraits(value) {
      return value is map
        && value.keys().hasOnly(['skinColor', 'faceShape', 'hairStyle', 'hairColor',
          'hairAccessoryColor', 'eyeShape', 'eyeColor', 'facialHair', 'glasses', 'glassesColor',
          'hasEarrings', 'eyebrowShape', 'eyebrowColor', 'lipstickColor', 'hasGrin', 'hasFreckles',
          'hasSmileLines', 'hasForeheadLines'])
        && isHexColor(value.skinColor)
        && value.faceShape in ['round', 'oval', 'angular', 'square']
        && value.hairStyle in ['short', 'parted', 'sidePart', 'slickedBack', 'quiff', 'spiky',
          'crewCut', 'fade', 'pixie', 'bouffant', 'bob', 'sideBob', 'layeredBob', 'wavyLob',
          'shoulderStraight', 'long', 'longFringe', 'longStraight', 'longSideSwept', 'longWavy',
          'shortCoils', 'taperedAfro', 'curls', 'curlyCrop', 'afro', 'curlyBob', 'shoulderCurls',
          'longCurls', 'twists', 'cornrows', 'locs', 'braids', 'boxBraids', 'bun', 'ponytail',
          'lowPonytail', 'pigtails', 'spaceBuns', 'afroPuff', 'buzz', 'receding', 'recedingPart',
          'recedingCoils', 'thinning', 'baldTop', 'bald', 'headscarf', 'turban']
        && isHexColor(value.hairColor)
        && isHexColor(value.hairAccessoryColor)
        && value.eyeShape in ['round', 'almond', 'lashed', 'soft', 'small', 'narrow', 'monolid',
          'hooded']
        && isHexColor(value.eyeColor)
        && value.facialHair in ['none', 'stubble', 'moustache', 'fullMoustache', 'goatee',
          'shortBeard', 'beard']
        && value.glasses in ['none', 'round', 'oval', 'rectangular', 'thick', 'catEye', 'halfRim',
          'rimless', 'sun']
        && isHexColor(value.glassesColor)
        && value.hasEarrings is bool
        && value.get('eyebrowShape', 'thin') in ['thin', 'arched', 'angled', 'thick', 'bushy']
        && isHexColor(value.get('eyebrowColor', '#000000'))
        && isHexColor(value.get('lipstickColor', '#000000'))
        && value.get('hasGrin', false) is bool
        && value.get('hasFreckles', false) is bool
        && value.get('hasSmileLines', false) is bool
        && value.get('hasForeheadLines', false) is bool;
    }

    match /users/{uid} {
      allow read: if isOwner(uid);
      allow update: if isOwner(uid)
        && changesOnly(['aiConsentVersion', 'aiConsentRecipient'])
        && isConsentVersion(request.resource.data.aiConsentVersion)
        && isRecipientName(request.resource.data.get('aiConsentRecipient', null));

      match /ledger/{entryId} {
        allow read: if isOwner(uid);
      }

      match /aiJobs/{jobId} {
        allow read: if isOwner(uid);
      }

      match /blockedUsers/{blockedUid} {
        allow read: if isOwner(uid);
      }

      match /snaps/{snapId} {
        allow read: if isOwner(uid) || (hasFriendshipStatus(uid, 'accepted') && !isSuspended(uid));

        // A friend sees the count and their own like, but not who else liked.
        match /likes/{likerUid} {
          allow read: if isOwner(uid);
          allow get: if isOwner(likerUid) && hasFriendshipStatus(uid, 'accepted');
        }
      }
    }

    match /profiles/{uid} {
      allow get: if isOwnerOrFriend(uid) || hasPendingRequestFrom(uid);
      allow update: if isOwner(uid)
        && changesOnly(['displayName', 'portrait'])
        && (changesOnly(['portrait']) || isDisplayName(request.resource.data.displayName))
        && (request.resource.data.portrait == null
          || isAvatarTraits(request.resource.data.portrait));
    }

    match /reports/{reportId} {
      allow read: if isOwner(resource.data.reporterId);
    }

    match /friendships/{friendshipId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;
    }
  }
}
