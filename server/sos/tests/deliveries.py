from dev.sms import read_sent_messages
from notifications.tasks import enqueue_due_deliveries


def deliver_texts():
    """Send the due deliveries, and return the text of every SMS sent so far, newest first."""
    enqueue_due_deliveries()
    return [message["text"] for message in read_sent_messages()]
