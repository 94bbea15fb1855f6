rules_version = '2';

// A request that no rule allows is denied. Cloud Functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow list, write: if false;
    }

    match /signInCodes/{emailHash} {
      allow read, write: if false;
    }

    match /rateLimits/{subjectHash} {
      allow read, write: if false;
    }
  }
}
