"""Compares photos by colour and keypoints. It uses no database; docs/recognition.md describes the stages."""

import cv2

# Requests and tasks already run in parallel, so more threads would only compete with them.
cv2.setNumThreads(1)
