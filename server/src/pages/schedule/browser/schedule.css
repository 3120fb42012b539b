@import './schedule-frame.css';
@import './schedule-navigation.css';
@import './schedule-rows.css';
@import './schedule-about.css';
@import './schedule-session.css';
