<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F2F0;color:#1C1917;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;table-layout:fixed;max-width:520px;margin:0 auto">
<tr><td style="padding:0 8px 16px;font-size:20px;font-weight:700">Tickbook</td></tr>
<tr><td style="padding:28px;background:#FFFFFF;border-radius:22px;overflow-wrap:break-word">
<h1 style="margin:0 0 16px;font-size:22px;line-height:1.3">{{ subject }}</h1>
{% block content %}{% endblock %}
</td></tr>
<tr><td style="padding:16px 8px;font-size:13px;color:#68615C">
{% block footer %}You can turn these emails off in the Tickbook app, under Settings.{% endblock %}
</td></tr>
</table>
</body>
</html>
