// Every screen and tab, exported under its route name.

// Getting started
export { SignInScreen as SignIn } from '../screens/SignIn/SignInScreen';

// Today and the register

// Schedule
export { ScheduleScreen as Schedule } from '../screens/Schedule/ScheduleScreen';

// Clients

// Forms and the public schedule

// Messages

// Money
export { BillingScreen as Billing } from '../screens/Billing/BillingScreen';

// Settings
