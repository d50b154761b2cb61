export const FLAG_TEXTS = {
  flag: {
    location_mismatch: 'Location mismatch',
    low_accuracy: 'Low accuracy',
    clock_mismatch: 'Clock mismatch',
    rooted_device: 'Rooted device',
    case_changed: 'Case changed',
    mock_location: 'Mock location',
    reused_photo: 'Reused photo',
    photo_elsewhere: 'Photo taken elsewhere',
    impossible_travel: 'Impossible travel',
    same_spot: 'Same spot',
    short_visit: 'Short visit',
  },
  // These reach the client in the PDF, so none names another case.
  flagReason: {
    location_mismatch:
      'The position was captured {{distance}} from the address.',
    location_mismatch_approximate:
      'The position was captured {{distance}} from the pin, but the pin was only approximate.',
    low_accuracy:
      'The best fix was accurate to only {{accuracy}}, and {{limit}} is asked for.',
    no_fix: 'The phone got no GPS fix at all.',
    clock_gps: "The phone's clock differed from GPS time by {{offset}}.",
    clock_server: "The phone's clock differed from the server's by {{offset}}.",
    rooted_device:
      'The phone is rooted or jailbroken, so its position and camera are easier to fake.',
    case_changed:
      'The case was edited after the phone last saw it, so the visit followed the older details.',
    mock_location:
      'A position used during the visit came from a mock location app.',
    reused_photo: 'A photo shows the same picture as one in another case.',
    photo_far: 'A photo was taken {{distance}} from the captured position.',
    photo_untimely:
      'A photo was taken {{apart}} outside the time of the visit.',
    impossible_travel:
      'The same executive made another visit {{distance}} away, only {{apart}} apart.',
    same_spot:
      'Another address, {{addressesApart}} from this one, was verified within {{distance}} of the same spot.',
    short_visit: 'The visit took only {{duration}} from start to submit.',
  },
} as const;
