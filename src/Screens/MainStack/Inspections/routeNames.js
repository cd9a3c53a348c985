export const INSPECTION_REVIEW_ROUTE = 'InspectionReview';
