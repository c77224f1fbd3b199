"""The settings, speed limits and odometer of each installation of the app."""
