"""The weekly e-mail to Supervisors and Admins."""
