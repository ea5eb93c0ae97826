import {baseApi as api} from './baseApi';
export const addTagTypes = [
  'activity',
  'auth',
  'availability',
  'conflicts',
  'overrides',
  'bookings',
  'calendar-feed',
  'checkin',
  'config',
  'deletion-blockers',
  'events',
  'memberships',
  'reviews',
  'sos',
  'spas',
  'therapists',
  'deletion',
  'work-summary',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
        query: queryArg => ({
          url: `/activity`,
          params: {
            cursor: queryArg,
          },
        }),
        providesTags: ['activity'],
      }),
      markActivityRead: build.mutation<
        MarkActivityReadApiResponse,
        MarkActivityReadApiArg
      >({
        query: queryArg => ({
          url: `/activity/read`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['activity'],
      }),
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      refreshAccessToken: build.mutation<
        RefreshAccessTokenApiResponse,
        RefreshAccessTokenApiArg
      >({
        query: () => ({url: `/auth/refresh`, method: 'POST'}),
        invalidatesTags: ['auth'],
      }),
      resendSignInCode: build.mutation<
        ResendSignInCodeApiResponse,
        ResendSignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/resend`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({url: `/auth/sign-out`, method: 'POST'}),
        invalidatesTags: ['auth'],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      getAvailability: build.query<
        GetAvailabilityApiResponse,
        GetAvailabilityApiArg
      >({
        query: () => ({url: `/availability`}),
        providesTags: ['availability'],
      }),
      replaceAvailability: build.mutation<
        ReplaceAvailabilityApiResponse,
        ReplaceAvailabilityApiArg
      >({
        query: queryArg => ({
          url: `/availability`,
          method: 'PUT',
          body: queryArg,
        }),
        invalidatesTags: ['availability'],
      }),
      listWeekConflicts: build.mutation<
        ListWeekConflictsApiResponse,
        ListWeekConflictsApiArg
      >({
        query: queryArg => ({
          url: `/availability/conflicts`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['conflicts'],
      }),
      listOverrides: build.query<ListOverridesApiResponse, ListOverridesApiArg>(
        {
          query: () => ({url: `/availability/overrides`}),
          providesTags: ['overrides'],
        },
      ),
      createOverride: build.mutation<
        CreateOverrideApiResponse,
        CreateOverrideApiArg
      >({
        query: queryArg => ({
          url: `/availability/overrides`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['overrides'],
      }),
      replaceOverride: build.mutation<
        ReplaceOverrideApiResponse,
        ReplaceOverrideApiArg
      >({
        query: queryArg => ({
          url: `/availability/overrides/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.overrideInputRequest,
        }),
        invalidatesTags: ['overrides'],
      }),
      deleteOverride: build.mutation<
        DeleteOverrideApiResponse,
        DeleteOverrideApiArg
      >({
        query: queryArg => ({
          url: `/availability/overrides/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['overrides'],
      }),
      listOverrideConflicts: build.mutation<
        ListOverrideConflictsApiResponse,
        ListOverrideConflictsApiArg
      >({
        query: queryArg => ({
          url: `/availability/overrides/conflicts`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['conflicts'],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: queryArg => ({
          url: `/bookings`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['bookings'],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: queryArg => ({
          url: `/bookings/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ['bookings'],
      }),
      getCalendarFeed: build.query<
        GetCalendarFeedApiResponse,
        GetCalendarFeedApiArg
      >({
        query: () => ({url: `/calendar-feed`}),
        providesTags: ['calendar-feed'],
      }),
      enableCalendarFeed: build.mutation<
        EnableCalendarFeedApiResponse,
        EnableCalendarFeedApiArg
      >({
        query: () => ({url: `/calendar-feed`, method: 'PUT'}),
        invalidatesTags: ['calendar-feed'],
      }),
      revokeCalendarFeed: build.mutation<
        RevokeCalendarFeedApiResponse,
        RevokeCalendarFeedApiArg
      >({
        query: () => ({url: `/calendar-feed`, method: 'DELETE'}),
        invalidatesTags: ['calendar-feed'],
      }),
      checkInByCode: build.mutation<
        CheckInByCodeApiResponse,
        CheckInByCodeApiArg
      >({
        query: queryArg => ({
          url: `/checkin/code`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['checkin'],
      }),
      issueCheckInToken: build.mutation<
        IssueCheckInTokenApiResponse,
        IssueCheckInTokenApiArg
      >({
        query: queryArg => ({
          url: `/checkin/token`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['checkin'],
      }),
      getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
        query: () => ({url: `/config`}),
        providesTags: ['config'],
      }),
      listDeletionBlockers: build.query<
        ListDeletionBlockersApiResponse,
        ListDeletionBlockersApiArg
      >({
        query: () => ({url: `/deletion-blockers`}),
        providesTags: ['deletion-blockers'],
      }),
      subscribeToEvents: build.query<
        SubscribeToEventsApiResponse,
        SubscribeToEventsApiArg
      >({
        query: () => ({url: `/events`}),
        providesTags: ['events'],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({url: `/memberships`}),
        providesTags: ['memberships'],
      }),
      requestMembership: build.mutation<
        RequestMembershipApiResponse,
        RequestMembershipApiArg
      >({
        query: queryArg => ({
          url: `/memberships`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['memberships'],
      }),
      endMembership: build.mutation<
        EndMembershipApiResponse,
        EndMembershipApiArg
      >({
        query: queryArg => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
          params: {
            status: queryArg.status,
          },
        }),
        invalidatesTags: ['memberships'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: queryArg => ({
          url: `/reviews`,
          params: {
            cursor: queryArg.cursor,
            rating: queryArg.rating,
          },
        }),
        providesTags: ['reviews'],
      }),
      raiseSosAlert: build.mutation<
        RaiseSosAlertApiResponse,
        RaiseSosAlertApiArg
      >({
        query: queryArg => ({url: `/sos`, method: 'POST', body: queryArg}),
        invalidatesTags: ['sos'],
      }),
      getSosAlert: build.query<GetSosAlertApiResponse, GetSosAlertApiArg>({
        query: queryArg => ({
          url: `/sos/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ['sos'],
      }),
      updateSosAlert: build.mutation<
        UpdateSosAlertApiResponse,
        UpdateSosAlertApiArg
      >({
        query: queryArg => ({
          url: `/sos/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.sosAlertUpdateRequest,
        }),
        invalidatesTags: ['sos'],
      }),
      searchSpas: build.query<SearchSpasApiResponse, SearchSpasApiArg>({
        query: queryArg => ({
          url: `/spas`,
          params: {
            cursor: queryArg.cursor,
            q: queryArg.q,
          },
        }),
        providesTags: ['spas'],
      }),
      createProfile: build.mutation<
        CreateProfileApiResponse,
        CreateProfileApiArg
      >({
        query: queryArg => ({
          url: `/therapists`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['therapists'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({url: `/therapists/me`}),
        providesTags: ['therapists'],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: queryArg => ({
          url: `/therapists/me`,
          method: 'PATCH',
          body: queryArg,
        }),
        invalidatesTags: ['therapists'],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({url: `/therapists/me`, method: 'DELETE'}),
        invalidatesTags: ['deletion'],
      }),
      replacePhoto: build.mutation<ReplacePhotoApiResponse, ReplacePhotoApiArg>(
        {
          query: queryArg => ({
            url: `/therapists/me/photo`,
            method: 'PUT',
            body: queryArg,
          }),
          invalidatesTags: ['therapists'],
        },
      ),
      removePhoto: build.mutation<RemovePhotoApiResponse, RemovePhotoApiArg>({
        query: () => ({url: `/therapists/me/photo`, method: 'DELETE'}),
        invalidatesTags: ['therapists'],
      }),
      getWorkSummary: build.query<
        GetWorkSummaryApiResponse,
        GetWorkSummaryApiArg
      >({
        query: queryArg => ({
          url: `/work-summary`,
          params: {
            from: queryArg['from'],
            spaId: queryArg.spaId,
            to: queryArg.to,
          },
        }),
        providesTags: ['work-summary'],
      }),
      exportWorkSummary: build.query<
        ExportWorkSummaryApiResponse,
        ExportWorkSummaryApiArg
      >({
        query: queryArg => ({
          url: `/work-summary/export`,
          params: {
            decimalSeparator: queryArg.decimalSeparator,
            from: queryArg['from'],
            language: queryArg.language,
            spaId: queryArg.spaId,
            to: queryArg.to,
          },
        }),
        providesTags: ['work-summary'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as generatedApi};
export type ListActivityApiResponse = /** status 200  */ ActivityPage;
export type ListActivityApiArg =
  /** `nextCursor` of the previous page. */ string | undefined;
export type MarkActivityReadApiResponse = unknown;
export type MarkActivityReadApiArg = ReadMarkerRequest;
export type SendSignInCodeApiResponse = /** status 200  */ SentCode;
export type SendSignInCodeApiArg = PhoneRequest;
export type RefreshAccessTokenApiResponse = /** status 200  */ AccessToken;
export type RefreshAccessTokenApiArg = void;
export type ResendSignInCodeApiResponse = /** status 200  */ SentCode;
export type ResendSignInCodeApiArg = PhoneRequest;
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type VerifySignInCodeApiResponse = /** status 200  */ SignIn;
export type VerifySignInCodeApiArg = CodeVerificationRequest;
export type GetAvailabilityApiResponse = /** status 200  */ Availability;
export type GetAvailabilityApiArg = void;
export type ReplaceAvailabilityApiResponse = /** status 200  */ Availability;
export type ReplaceAvailabilityApiArg = WeekInputRequest;
export type ListWeekConflictsApiResponse = /** status 200  */ BookingList;
export type ListWeekConflictsApiArg = WeekInputRequest;
export type ListOverridesApiResponse =
  /** status 200  */ AvailabilityOverrideList;
export type ListOverridesApiArg = void;
export type CreateOverrideApiResponse = /** status 201  */ AvailabilityOverride;
export type CreateOverrideApiArg = OverrideInputRequest;
export type ReplaceOverrideApiResponse =
  /** status 200  */ AvailabilityOverride;
export type ReplaceOverrideApiArg = {
  id: string;
  overrideInputRequest: OverrideInputRequest;
};
export type DeleteOverrideApiResponse = unknown;
export type DeleteOverrideApiArg = string;
export type ListOverrideConflictsApiResponse = /** status 200  */ BookingList;
export type ListOverrideConflictsApiArg = OverrideConflictInputRequest;
export type ListBookingsApiResponse = /** status 200  */ BookingList;
export type ListBookingsApiArg = {
  /** First service date. */
  from: string;
  /** Last service date. */
  to: string;
};
export type GetBookingApiResponse = /** status 200  */ Booking;
export type GetBookingApiArg = string;
export type GetCalendarFeedApiResponse = /** status 200  */ CalendarFeed;
export type GetCalendarFeedApiArg = void;
export type EnableCalendarFeedApiResponse = /** status 200  */ CalendarFeed;
export type EnableCalendarFeedApiArg = void;
export type RevokeCalendarFeedApiResponse = /** status 200  */ CalendarFeed;
export type RevokeCalendarFeedApiArg = void;
export type CheckInByCodeApiResponse = /** status 200  */ Booking;
export type CheckInByCodeApiArg = CheckInCodeRequest;
export type IssueCheckInTokenApiResponse = /** status 200  */ CheckInToken;
export type IssueCheckInTokenApiArg = NewCheckInTokenRequest;
export type GetConfigApiResponse = /** status 200  */ Config;
export type GetConfigApiArg = void;
export type ListDeletionBlockersApiResponse =
  /** status 200  */ DeletionBlockerList;
export type ListDeletionBlockersApiArg = void;
export type SubscribeToEventsApiResponse = unknown;
export type SubscribeToEventsApiArg = void;
export type ListMembershipsApiResponse = /** status 200  */ MembershipList;
export type ListMembershipsApiArg = void;
export type RequestMembershipApiResponse = /** status 201  */ Membership;
export type RequestMembershipApiArg = NewMembershipRequest;
export type EndMembershipApiResponse = unknown;
export type EndMembershipApiArg = {
  id: string;
  /** Cancel only: refuse if the request has been approved meanwhile. */
  status?: 'pending';
};
export type ListReviewsApiResponse = /** status 200  */ ReviewPage;
export type ListReviewsApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** From 1 to 5. */
  rating?: number;
};
export type RaiseSosAlertApiResponse = /** status 201  */ SosAlert;
export type RaiseSosAlertApiArg = NewSosAlertRequest;
export type GetSosAlertApiResponse = /** status 200  */ SosAlert;
export type GetSosAlertApiArg = string;
export type UpdateSosAlertApiResponse = /** status 200  */ SosAlert;
export type UpdateSosAlertApiArg = {
  id: string;
  sosAlertUpdateRequest: SosAlertUpdateRequest;
};
export type SearchSpasApiResponse = /** status 200  */ SpaPage;
export type SearchSpasApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words of the name or city, in any order. */
  q?: string;
};
export type CreateProfileApiResponse = /** status 201  */ Therapist;
export type CreateProfileApiArg = SignUpRequest;
export type GetProfileApiResponse = /** status 200  */ Therapist;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ Therapist;
export type UpdateProfileApiArg = ProfileUpdateRequest;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ReplacePhotoApiResponse = /** status 200  */ Therapist;
export type ReplacePhotoApiArg = PhotoUploadRequest;
export type RemovePhotoApiResponse = /** status 200  */ Therapist;
export type RemovePhotoApiArg = void;
export type GetWorkSummaryApiResponse = /** status 200  */ WorkSummary;
export type GetWorkSummaryApiArg = {
  /** First service date. */
  from: string;
  spaId?: string;
  /** Last service date. */
  to: string;
};
export type ExportWorkSummaryApiResponse = /** status 200  */ string;
export type ExportWorkSummaryApiArg = {
  decimalSeparator?: '.' | ',';
  /** First service date. */
  from: string;
  language?: 'en' | 'es';
  spaId?: string;
  /** Last service date. */
  to: string;
};
export type ActivityType =
  | 'membership_approved'
  | 'membership_rejected'
  | 'membership_removed'
  | 'booking_assigned'
  | 'booking_unassigned'
  | 'booking_moved'
  | 'booking_cancelled'
  | 'review_received';
export type ActivityEntry = {
  id: string;
  type: ActivityType;
  /** The membership, booking or review. */
  recordId: string;
  spaName: string;
  spaTimezone: string;
  /** Empty for a membership. */
  serviceName: string;
  /** Set for a booking. */
  startAt: string | null;
  /** Set for a moved booking. */
  previousStartAt: string | null;
  /** Set for a review. */
  rating: number | null;
  isRead: boolean;
  createdAt: string;
};
export type ActivityPage = {
  unreadCount: number;
  results: ActivityEntry[];
  nextCursor: string | null;
};
export type ErrorReason =
  | 'invalid_input'
  | 'not_authenticated'
  | 'permission_denied'
  | 'profile_required'
  | 'membership_required'
  | 'not_found'
  | 'method_not_allowed'
  | 'not_acceptable'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'upgrade_required'
  | 'rate_limit_exceeded'
  | 'server_error'
  | 'invalid_phone'
  | 'country_not_supported'
  | 'invalid_sign_in_code'
  | 'sign_in_code_expired'
  | 'account_suspended'
  | 'resend_interval_not_elapsed'
  | 'resend_limit_exceeded'
  | 'attempt_limit_exceeded'
  | 'sms_unavailable'
  | 'profile_exists'
  | 'terms_outdated'
  | 'invalid_image'
  | 'deletion_blocked'
  | 'invalid_range'
  | 'overlapping_ranges'
  | 'overlapping_override'
  | 'override_limit_exceeded'
  | 'duplicate_request'
  | 'membership_exists'
  | 'active_bookings_exist'
  | 'therapist_not_approved'
  | 'overlapping_booking'
  | 'invalid_transition'
  | 'invalid_check_in_code'
  | 'invalid_qr_payload'
  | 'qr_token_expired'
  | 'no_eligible_booking'
  | 'ambiguous_booking'
  | 'code_entry_locked'
  | 'review_exists'
  | 'booking_not_completed'
  | 'sos_already_active'
  | 'sos_closed';
export type ErrorBody = {
  reason: ErrorReason;
  detail: string;
  fieldErrors?: {
    [key: string]: string[];
  };
  retryAfterSec?: number;
};
export type ReadMarkerRequest = {
  newestEntryId: string;
};
export type SentCode = {
  resendAfterSec: number;
};
export type PhoneRequest = {
  phone: string;
};
export type AccessToken = {
  accessToken: string;
};
export type SignIn = {
  accessToken: string;
  hasProfile: boolean;
  /** The id that the profile has or will have. */
  therapistId: string;
};
export type CodeVerificationRequest = {
  phone: string;
  code: string;
};
export type TimeRange = {
  start: string;
  /** 24:00 is midnight at the end of the day. */
  end: string;
};
export type AvailabilityDay = {
  /** 0 is Monday. */
  weekday: number;
  dayOff: boolean;
  ranges: TimeRange[];
};
export type Availability = {
  days: AvailabilityDay[];
};
export type TimeRangeRequest = {
  start: string;
  /** 24:00 is midnight at the end of the day. */
  end: string;
};
export type DayInputRequest = {
  /** 0 is Monday. */
  weekday: number;
  dayOff: boolean;
  ranges: TimeRangeRequest[];
};
export type WeekInputRequest = {
  days: DayInputRequest[];
};
export type BookingStatus =
  | 'pending'
  | 'confirmed'
  | 'checked_in'
  | 'completed'
  | 'cancelled'
  | 'no_show';
export type CheckInMethod = 'qr' | 'code';
export type Booking = {
  id: string;
  spaId: string;
  clientDisplayName: string;
  serviceName: string;
  serviceDate: string;
  startAt: string;
  durationMin: number;
  priceAmount: string;
  currency: string;
  status: BookingStatus;
  room: string;
  notes: string;
  checkInRequired: boolean;
  checkInOpensAt: string;
  checkInClosesAt: string;
  checkedInAt: string | null;
  checkInMethod: CheckInMethod | null;
};
export type BookingList = {
  results: Booking[];
};
export type AvailabilityOverride = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** Empty for time off. Otherwise the hours of a single date. */
  ranges: TimeRange[];
  id: string;
};
export type AvailabilityOverrideList = {
  results: AvailabilityOverride[];
};
export type OverrideInputRequest = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** Empty for time off. Otherwise the hours of a single date. */
  ranges: TimeRangeRequest[];
};
export type OverrideConflictInputRequest = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** Empty for time off. Otherwise the hours of a single date. */
  ranges: TimeRangeRequest[];
  /** The override that this one would replace. */
  replacedId?: string;
};
export type CalendarFeed = {
  /** Null while the feed is off. */
  url: string | null;
};
export type CheckInCodeRequest = {
  code: string;
};
export type CheckInToken = {
  qrPayload: string;
  issuedAt: string;
  expiresAt: string;
  /** The remaining lifetime, for a countdown that is independent of the device's clock. */
  expiresInMs: number;
};
export type NewCheckInTokenRequest = {
  spaId: string;
};
export type Config = {
  termsVersion: string;
  privacyUrl: string;
  termsUrl: string;
  supportUrl: string;
};
export type DeletionBlockerType =
  'active_bookings' | 'payment_pending' | 'refund_pending' | 'active_sos';
export type Spa = {
  id: string;
  name: string;
  city: string;
  address: string;
  countryCode: string;
  timezone: string;
  currency: string;
  emergencyPhoneNumber: string;
  frontDeskPhoneNumber: string;
  active: boolean;
};
export type DeletionBlocker = {
  type: DeletionBlockerType;
  spa: Spa | null;
  bookingCount: number;
};
export type DeletionBlockerList = {
  results: DeletionBlocker[];
};
export type LiveEventType =
  | 'subscribed'
  | 'membership_approved'
  | 'membership_rejected'
  | 'membership_removed'
  | 'booking_assigned'
  | 'booking_unassigned'
  | 'booking_moved'
  | 'booking_cancelled'
  | 'booking_checked_in'
  | 'booking_updated'
  | 'review_received'
  | 'sos_updated'
  | 'profile_updated';
export type LiveEvent = {
  type: LiveEventType;
  /** The record that changed. */
  id: string;
};
export type MembershipStatus =
  'pending' | 'approved' | 'rejected' | 'cancelled' | 'removed';
export type Membership = {
  id: string;
  spa: Spa;
  status: MembershipStatus;
  requestedAt: string;
  decidedAt: string | null;
};
export type MembershipList = {
  results: Membership[];
};
export type NewMembershipRequest = {
  spaId: string;
};
export type Review = {
  id: string;
  bookingId: string;
  serviceName: string;
  rating: number;
  comment: string;
  createdAt: string;
};
export type ReviewPage = {
  averageRating: number | null;
  reviewCount: number;
  /** Keyed by rating, from "1" to "5". */
  ratingCounts: {
    [key: string]: number;
  };
  results: Review[];
  nextCursor: string | null;
};
export type SosStatus = 'active' | 'resolved' | 'false_alarm';
export type SosAlert = {
  id: string;
  spaId: string;
  therapistId: string;
  status: SosStatus;
  lat: number | null;
  lng: number | null;
  createdAt: string;
  deliveredAt: string | null;
  acknowledgedAt: string | null;
  closedAt: string | null;
};
export type NewSosAlertRequest = {
  lat?: number | null;
  lng?: number | null;
  /** Chosen by the app. */
  id: string;
  spaId: string;
};
export type ClosedSosStatus = 'resolved' | 'false_alarm';
export type SosAlertUpdateRequest = {
  lat?: number | null;
  lng?: number | null;
  status?: ClosedSosStatus;
};
export type SpaPage = {
  results: Spa[];
  nextCursor: string | null;
};
export type Language = 'en' | 'es';
export type PriorityStatus =
  'none' | 'active' | 'payment_pending' | 'refund_pending';
export type Therapist = {
  id: string;
  displayName: string;
  bio: string;
  experienceYears: number;
  specialties: string[];
  photoUrl: string | null;
  phone: string;
  language: Language;
  lateChangeSms: boolean;
  ageConfirmedAt: string;
  termsVersion: string;
  priorityStatus: PriorityStatus;
  createdAt: string;
  activeSosId: string | null;
};
export type SignUpRequest = {
  displayName: string;
  ageConfirmed: boolean;
  termsVersion: string;
};
export type ProfileUpdateRequest = {
  displayName?: string;
  bio?: string;
  experienceYears?: number;
  specialties?: string[];
  /** The language of SMS about late changes. */
  language?: Language;
  /** Text changes to bookings within the next 24 hours. */
  lateChangeSms?: boolean;
};
export type PhotoUploadRequest = {
  /** JPEG, PNG or WebP, up to 10 MB and 50 megapixels. */
  photo: Blob;
};
export type Revenue = {
  amount: string;
  currency: string;
};
export type WorkGroup = {
  servedCount: number;
  servedMinutes: number;
  /** The sum of booking prices per currency. */
  revenue: Revenue[];
  key: string;
};
export type WorkSummary = {
  servedCount: number;
  servedMinutes: number;
  /** The sum of booking prices per currency. */
  revenue: Revenue[];
  /** Keyed by service date. */
  days: WorkGroup[];
  /** Keyed by the first date of the month. */
  months: WorkGroup[];
  /** Keyed by spa id. */
  spas: WorkGroup[];
  /** Keyed by service name. */
  services: WorkGroup[];
};
export const {
  useListActivityQuery,
  useMarkActivityReadMutation,
  useSendSignInCodeMutation,
  useRefreshAccessTokenMutation,
  useResendSignInCodeMutation,
  useDeleteSessionMutation,
  useVerifySignInCodeMutation,
  useGetAvailabilityQuery,
  useReplaceAvailabilityMutation,
  useListWeekConflictsMutation,
  useListOverridesQuery,
  useCreateOverrideMutation,
  useReplaceOverrideMutation,
  useDeleteOverrideMutation,
  useListOverrideConflictsMutation,
  useListBookingsQuery,
  useGetBookingQuery,
  useGetCalendarFeedQuery,
  useEnableCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
  useCheckInByCodeMutation,
  useIssueCheckInTokenMutation,
  useGetConfigQuery,
  useListDeletionBlockersQuery,
  useSubscribeToEventsQuery,
  useListMembershipsQuery,
  useRequestMembershipMutation,
  useEndMembershipMutation,
  useListReviewsQuery,
  useRaiseSosAlertMutation,
  useGetSosAlertQuery,
  useUpdateSosAlertMutation,
  useSearchSpasQuery,
  useCreateProfileMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useReplacePhotoMutation,
  useRemovePhotoMutation,
  useGetWorkSummaryQuery,
  useExportWorkSummaryQuery,
} = injectedRtkApi;
