<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kitproof</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f1f2f3; color: #2e2929; font: 16px/1.5 Arial, sans-serif">
    <div style="max-width: 480px; margin: auto; padding: 24px; border-radius: 14px; background: #ffffff">
      <p style="margin-top: 0; color: #006ec2; font-size: 22px; font-weight: bold">Kitproof</p>
      <p>Hello {{ name }},</p>
      <p>{% block introduction %}{% endblock %}</p>
      <p style="margin: 24px 0">
        <a
          href="{{ url }}"
          style="display: inline-block; padding: 14px 24px; border-radius: 12px; background: #006ec2;
            color: #ffffff; font-weight: bold; text-decoration: none"
        >Choose a password</a>
      </p>
      <p style="margin-bottom: 0; color: #5e5e5e; font-size: 14px">{% block footnote %}{% endblock %}</p>
    </div>
  </body>
</html>
