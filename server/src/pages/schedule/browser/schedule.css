@import './schedule-frame.css';
@import './schedule-navigation.css';
@import './schedule-rows.css';
@import './schedule-session.css';
